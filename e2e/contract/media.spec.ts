import { randomUUID } from 'node:crypto';

import { GRAY_JPEG } from '@dev/gateways/media/grayJpeg';
import { createSilentM4a } from '@dev/gateways/media/silentM4a';
import { expect } from '@playwright/test';

import { describeError, test } from './fixtures';
import { uploadMedia } from './requests';

function createIds() {
  return { mediaId: randomUUID(), inspectionId: randomUUID() };
}

function padJpeg(extraByteCount: number) {
  const bytes = new Uint8Array(GRAY_JPEG.length + extraByteCount);
  bytes.set(GRAY_JPEG);
  return bytes;
}

test('a voice note is accepted', async ({ inspector }) => {
  const ids = createIds();

  const response = await uploadMedia(inspector, {
    ...ids,
    kind: 'voice',
    bytes: createSilentM4a(2),
  });

  expect(response).toMatchObject({
    status: 200,
    data: { remoteUrl: expect.stringContaining(`/media/${ids.mediaId}`) },
  });
});

test('a repeated upload returns the first URL', async ({ inspector }) => {
  const ids = createIds();
  const first = await uploadMedia(inspector, ids);

  expect(await uploadMedia(inspector, ids)).toMatchObject({ status: 200, data: first.data });
});

test('other bytes under a stored id are a conflict', async ({ inspector }) => {
  const ids = createIds();
  await uploadMedia(inspector, ids);

  const response = await uploadMedia(inspector, { ...ids, bytes: padJpeg(1) });

  expect(response).toMatchObject(describeError(409, 'media_conflict'));
});

test('a stored id cannot be reused for another inspection', async ({ inspector }) => {
  const ids = createIds();
  await uploadMedia(inspector, ids);

  const response = await uploadMedia(inspector, { ...ids, inspectionId: randomUUID() });

  expect(response).toMatchObject(describeError(409, 'media_conflict'));
});

test('a photo that is not a JPEG is refused', async ({ inspector }) => {
  const response = await uploadMedia(inspector, { ...createIds(), bytes: createSilentM4a(2) });

  expect(response).toMatchObject(describeError(415, 'unsupported_media'));
});

test('a file over 10 MB is refused', async ({ inspector }) => {
  const response = await uploadMedia(inspector, {
    ...createIds(),
    bytes: padJpeg(10 * 1024 * 1024),
  });

  expect(response).toMatchObject(describeError(413, 'payload_too_large'));
});

test('the author downloads the uploaded bytes', async ({ inspector }) => {
  const ids = createIds();
  await uploadMedia(inspector, ids);

  const { data } = await inspector.client.get(`/media/${ids.mediaId}`, {
    responseType: 'arraybuffer',
  });

  expect(new Uint8Array(data)).toEqual(GRAY_JPEG);
});

test('another inspector cannot download the file', async ({ inspector, colleague }) => {
  const ids = createIds();
  await uploadMedia(inspector, ids);

  expect(await colleague.client.get(`/media/${ids.mediaId}`)).toMatchObject(
    describeError(404, 'not_found'),
  );
});
