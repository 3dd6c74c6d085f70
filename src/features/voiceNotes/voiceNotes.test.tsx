import { act, screen, waitFor } from '@testing-library/react-native';

import {
  answerDialog,
  installFakeTimers,
  openEditor,
  readFinding,
  restartAtEditor,
} from '@dev/testing/findingEditor';
import type { EditorApp } from '@dev/testing/findingEditor';
import { advanceTime, pressButton } from '@dev/testing/interactions';
import { buildInspection, completeInspection } from '@dev/testing/sampleData';
import { addEvidence } from '@dev/testing/sampleEvidence';

const RECORD = 'Record voice note';
const LOST_TITLE = 'A voice note was not saved';

installFakeTimers();

async function recordFor(durationMs: number) {
  const app = await openEditor(completeInspection(buildInspection()));
  await pressButton(RECORD);
  await screen.findByText('Recording');
  await advanceTime(durationMs);
  return app;
}

describe('a recording', () => {
  test('shows its time and level, and disables the camera', async () => {
    await recordFor(5200);

    expect(screen.getByText('0:05 / 2:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Microphone level').props['aria-valuenow']).toBeGreaterThan(0);
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
    expect(screen.getByText('Stop the recording to take a photo.')).toBeOnTheScreen();
  });

  test.each<[string, (app: EditorApp) => Promise<unknown>]>([
    ['the stop button', () => pressButton('Stop recording')],
    ['Save', () => pressButton('Save finding')],
    ['Back', () => pressButton('Back')],
    ['the photo viewer', () => pressButton('Photo 1 of 1')],
    ['the background', ({ device }) => act(() => device.lifecycle.setVisibility('background'))],
    ['a call', ({ device }) => act(() => device.audio.interruptRecording())],
    ['the lock', ({ services }) => act(() => services.dialog.getState().dismissAll())],
  ])('is stopped and saved by %s', async (_cause, stop) => {
    const app = await recordFor(4500);
    await stop(app);
    await advanceTime(100);

    const { voiceNotes } = await readFinding(app);
    expect(voiceNotes).toMatchObject([{ durationSec: 5 }]);
    expect(app.device.files.listAllFiles()).toContain(voiceNotes[0]!.path);
  });

  test('stops by itself at 2 minutes', async () => {
    const app = await recordFor(125_000);

    expect((await readFinding(app)).voiceNotes).toMatchObject([{ durationSec: 120 }]);
    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  test('without a playable file is reported', async () => {
    const app = await recordFor(100);
    app.device.audio.failNextStop();
    await pressButton('Stop recording');

    expect(await screen.findByText('Nothing was recorded')).toBeOnTheScreen();
    expect((await readFinding(app)).voiceNotes).toEqual([]);
  });

  test('that cannot be stored keeps the editor open until a retry succeeds', async () => {
    const app = await recordFor(2000);
    app.device.sql.setWritesFailing(true);
    await pressButton('Save finding');
    await answerDialog('Phone storage is full', 'OK');
    expect(screen.getByText('Voice note not saved yet')).toBeOnTheScreen();

    app.device.sql.setWritesFailing(false);
    await pressButton('Save again');
    expect(await screen.findByRole('button', { name: 'Play voice note 1' })).toBeOnTheScreen();
  });

  test('that cannot be stored on Back asks before leaving', async () => {
    const app = await recordFor(2000);
    app.device.sql.setWritesFailing(true);
    await pressButton('Back');
    await answerDialog('Phone storage is full', 'OK');
    await answerDialog('Leave without saving?', 'Stay');

    expect(screen.getByText('Voice note not saved yet')).toBeOnTheScreen();
  });

  test('lost to a force-quit is cleaned up and reported once', async () => {
    const restarted = await restartAtEditor(await recordFor(2000));
    await answerDialog(LOST_TITLE, 'OK');
    expect(restarted.device.audio.unfinishedRecordingCount).toBe(0);
    expect((await readFinding(restarted)).voiceNotes).toEqual([]);

    await restartAtEditor(restarted);
    expect(screen.queryByText(LOST_TITLE)).toBeNull();
  });

  test('needs the microphone permission', async () => {
    const { device } = await openEditor();
    device.audio.setPermission('denied');
    await pressButton(RECORD);

    expect(await screen.findByText('Microphone access is needed')).toBeOnTheScreen();
  });

  test('offers the settings when the permission is blocked', async () => {
    const { device } = await openEditor();
    device.audio.setPermission('blocked');
    await pressButton(RECORD);
    await screen.findByText('Microphone access is off');
    await pressButton('Open settings');

    expect(device.lifecycle.openSettingsCount).toBe(1);
  });

  test('cannot start at the limit of voice notes', async () => {
    await openEditor(addEvidence(buildInspection(), 0, 5));

    expect(screen.getByRole('button', { name: RECORD })).toBeDisabled();
    expect(screen.getByText(/^5 voice notes is the limit/)).toBeOnTheScreen();
  });
});

describe('a voice note', () => {
  function openWithVoiceNote() {
    return openEditor(addEvidence(buildInspection(), 0, 1));
  }

  test('plays with progress to its end', async () => {
    await openWithVoiceNote();
    await pressButton('Play voice note 1');
    await advanceTime(9000);
    expect(screen.getByLabelText('Position in voice note 1')).toHaveAccessibilityValue({ now: 50 });

    await advanceTime(10_000);
    expect(screen.getByRole('button', { name: 'Play voice note 1' })).toBeOnTheScreen();
  });

  test.each(['Stop voice note 1', 'Back'])('stops playing on %j', async (buttonName) => {
    const { device } = await openWithVoiceNote();
    await pressButton('Play voice note 1');
    await advanceTime(1000);
    await pressButton(buttonName);

    await waitFor(() => expect(device.audio.isPlaying).toBe(false));
  });

  test('that cannot be played says so', async () => {
    const { device } = await openWithVoiceNote();
    jest.spyOn(device.audio, 'startPlayback').mockRejectedValue(new Error('Audio session is busy'));
    await pressButton('Play voice note 1');

    expect(await screen.findByText('This voice note can’t be played')).toBeOnTheScreen();
  });

  test('is deleted with its file after a confirmation', async () => {
    const app = await openWithVoiceNote();
    await pressButton('Delete voice note 1');
    await answerDialog('Delete this voice note?', 'Delete');

    await waitFor(() => expect(screen.queryByText('0:18')).toBeNull());
    expect(app.device.files.listAllFiles()).toEqual([]);
  });

  test('whose file is gone says so', async () => {
    const app = await openWithVoiceNote();
    app.device.files.deleteFile((await readFinding(app)).voiceNotes[0]!.path);
    await restartAtEditor(app);

    expect(screen.getByText('This voice note is no longer on this phone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Play voice note 1' })).toBeNull();
  });
});
