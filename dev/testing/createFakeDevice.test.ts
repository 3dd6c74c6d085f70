import { createFakeDevice, restartFakeDevice } from './createFakeDevice';

afterEach(() => jest.useRealTimers());

describe('restartFakeDevice', () => {
  it('keeps committed rows and rolls back an open transaction', async () => {
    const device = createFakeDevice();
    await device.sql.execute('CREATE TABLE t (n); INSERT INTO t VALUES (1)');
    await device.sql.execute('BEGIN; INSERT INTO t VALUES (2)');

    expect(await restartFakeDevice(device).sql.query('SELECT n FROM t', [])).toEqual([[1]]);
  });

  it('discards writes of the killed launch', async () => {
    const device = createFakeDevice();
    await device.secureStore.setItem('pin', 'before');
    const restarted = restartFakeDevice(device);
    await device.secureStore.setItem('pin', 'after');

    expect(await restarted.secureStore.getItem('pin')).toBe('before');
  });

  it('returns a capture that outlived its activity once', async () => {
    const device = createFakeDevice({ camera: { nextOutcome: 'activityDestroyed' } });
    void device.camera.capturePhoto();
    const { camera } = restartFakeDevice(device);

    expect(await camera.takePendingCapture()).toMatch(/\.jpg$/);
    expect(await camera.takePendingCapture()).toBeNull();
  });

  it('stops the position readings of the killed launch', async () => {
    jest.useFakeTimers();
    const device = createFakeDevice();
    const listener = jest.fn();
    device.location.watchPosition(listener);
    await jest.advanceTimersByTimeAsync(4000);
    restartFakeDevice(device);
    await jest.advanceTimersByTimeAsync(4000);

    expect(listener).toHaveBeenCalledTimes(3);
  });
});

describe('createFakeDevice', () => {
  it('ends a recording at its duration limit', async () => {
    jest.useFakeTimers();
    const recording = await createFakeDevice().audio.startRecording(120, () => undefined);
    await jest.advanceTimersByTimeAsync(130_000);

    expect(await recording.result).toMatchObject({ durationSec: 120 });
  });

  it('adds a stored file to a form as a typed Blob', () => {
    const { files } = createFakeDevice();
    files.writeFile('photos/a.jpg', Uint8Array.of(1, 2, 3));
    const form = new FormData();
    files.appendToForm(form, 'file', 'photos/a.jpg', 'image/jpeg');

    expect(form.get('file')).toMatchObject({ size: 3, type: 'image/jpeg' });
  });
});
