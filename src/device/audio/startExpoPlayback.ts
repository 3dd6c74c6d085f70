import { createAudioPlayer } from 'expo-audio';

import type { Playback, PlaybackListener } from './AudioGateway';

const UPDATE_INTERVAL_MS = 100;

export function startExpoPlayback(uri: string, listener: PlaybackListener): Playback {
  const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS });
  let isStopped = false;

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    subscription.remove();
    player.pause();
    player.release();
    listener.onEnd();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) stop();
    else listener.onProgress(status.currentTime);
  });
  player.play();
  return { stop };
}
