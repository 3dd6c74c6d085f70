import { listPhotos } from '@/domain/inspection';
import { sendNewInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { CAPTIVE_PORTAL_PAGE, interceptRoute, SERVICE_UNAVAILABLE } from '@dev/testing/sendHelpers';

test.each([
  ['the API', { code: 'payload_too_large', text: 'Too large.' }, 'Too large.'],
  ['a proxy', '<html>413 Request Entity Too Large</html>', null],
])('a 413 from %s fails the inspection and names the file', async (_source, body, text) => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', { status: 413, body });

  const inspection = await sendNewInspection(app);

  expect(inspection.failure).toEqual({
    code: 'payload_too_large',
    text,
    mediaId: listPhotos(inspection)[0].id,
  });
});

describe.each(['POST /media', 'POST /inspections'])('%s', (route) => {
  test.each([
    ['a page with status 200', CAPTIVE_PORTAL_PAGE],
    ...[401, 403, 404, 502].map((status) => [
      `a page with status ${status}`,
      { status, body: '<html></html>' },
    ]),
    ...[408, 429, 500].map((status) => [
      `an API error with status ${status}`,
      { ...SERVICE_UNAVAILABLE, status },
    ]),
  ])(
    'answered by %s leaves the inspection queued and the user signed in',
    async (_name, response) => {
      const app = await startAppOnFakeTimers();
      interceptRoute(app.api, route, response);

      expect((await sendNewInspection(app)).status).toBe('queued');
      expect(app.services.session.getState().session).not.toBeNull();
    },
  );
});

test('a captive portal page does not count as an upload', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', CAPTIVE_PORTAL_PAGE);

  const { id } = await sendNewInspection(app);

  expect(await app.services.repositories.uploads.listUploadedIds(id)).toEqual([]);
});
