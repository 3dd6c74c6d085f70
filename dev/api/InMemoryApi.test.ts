import { create } from 'axios';

import { GRAY_JPEG } from '../gateways/media/grayJpeg';
import { InMemoryApi } from './InMemoryApi';

const phone = '+79005550123';

function createClient(getTime?: () => number) {
  const api = new InMemoryApi(getTime);
  const { accessToken } = api.createSession(phone);
  const client = create({
    adapter: api.adapter,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  return { api, client, accessToken };
}

describe('interceptRequests', () => {
  it('drops a request before it is processed', async () => {
    const { api, client } = createClient();
    api.interceptRequests(() => 'dropRequest');

    await expect(client.post('/auth/sms/request', { phone })).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
    expect(api.sentSms).toHaveLength(0);
  });

  it('drops a response after the request is processed', async () => {
    const { api, client } = createClient();
    api.interceptRequests(() => 'dropResponse');

    await expect(client.post('/auth/sms/request', { phone })).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
    expect(api.sentSms).toHaveLength(1);
  });

  it('hangs until the timeout of the client', async () => {
    const { api, client } = createClient();
    api.interceptRequests(() => 'hang');

    await expect(client.get('/stations', { timeout: 1 })).rejects.toMatchObject({
      code: 'ECONNABORTED',
    });
  });

  it('hangs until the client aborts', async () => {
    const { api, client } = createClient();
    const controller = new AbortController();
    api.interceptRequests(async () => {
      controller.abort();
      return 'hang' as const;
    });

    await expect(client.get('/stations', { signal: controller.signal })).rejects.toMatchObject({
      code: 'ERR_CANCELED',
    });
  });

  it('answers with an HTML page', async () => {
    const { api, client } = createClient();
    api.interceptRequests(() => ({ status: 200, body: '<html>Sign in to Wi-Fi</html>' }));

    expect((await client.get('/stations')).data).toBe('<html>Sign in to Wi-Fi</html>');
  });
});

it('reports the progress of an upload', async () => {
  const { client } = createClient();
  const form = new FormData();
  form.append('mediaId', 'media-1');
  form.append('inspectionId', 'inspection-1');
  form.append('kind', 'photo');
  form.append('file', new Blob([GRAY_JPEG]));
  const onUploadProgress = jest.fn();

  await client.post('/media', form, { onUploadProgress });

  expect(onUploadProgress).toHaveBeenCalledWith(
    expect.objectContaining({ loaded: GRAY_JPEG.length }),
  );
});

it('expires an SMS code after five minutes', async () => {
  let time = 0;
  const { api, client } = createClient(() => time);
  await client.post('/auth/sms/request', { phone });
  time = 5 * 60 * 1000;

  await expect(client.post('/auth/sms/verify', api.sentSms[0])).rejects.toMatchObject({
    response: { data: { code: 'expired' } },
  });
});

it('refuses a revoked token', async () => {
  const { api, client } = createClient();
  api.revokeTokens();

  await expect(client.get('/stations')).rejects.toMatchObject({ response: { status: 401 } });
});

it("does not send one user's live update to another", () => {
  const { api, accessToken } = createClient();
  const onUpdate = jest.fn();
  api.liveUpdates.connect(accessToken, { onConnect: () => {}, onUpdate });

  api.liveUpdates.emitUpdate({ kind: 'delivery', id: 'other' }, 'user-03862');
  api.liveUpdates.emitUpdate({ kind: 'delivery', id: 'own' }, 'user-04117');

  expect(onUpdate.mock.calls).toEqual([[{ kind: 'delivery', id: 'own' }]]);
});
