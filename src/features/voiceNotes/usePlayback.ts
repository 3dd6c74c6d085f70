import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Playback } from '@/device/audio/AudioGateway';
import { useServices } from '@/services/ServicesContext';

interface PlaybackControl {
  /** Null while stopped. */
  positionSec: number | null;
  hasFailed: boolean;
  startPlayback: () => void;
  stopPlayback: () => void;
}

/** Plays the file at `path` until it ends, another playback starts, or the screen loses focus. */
export function usePlayback(path: string): PlaybackControl {
  const { audio, files } = useServices().device;
  const [positionSec, setPositionSec] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const playback = useRef<Promise<Playback | null> | null>(null);

  const stopPlayback = useCallback(() => {
    void playback.current?.then((started) => started?.stop());
  }, []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function startPlayback(): void {
    setHasFailed(false);
    setPositionSec(0);
    const listener = { onProgress: setPositionSec, onEnd: () => setPositionSec(null) };
    playback.current = audio.startPlayback(files.getUri(path), listener).catch(() => {
      setPositionSec(null);
      setHasFailed(true);
      return null;
    });
  }

  return { positionSec, hasFailed, startPlayback, stopPlayback };
}
