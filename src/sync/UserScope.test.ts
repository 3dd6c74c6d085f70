import { millisecondsInMinute } from 'date-fns/constants';

import { sendNewInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import {
  interceptRoute,
  isRoute,
  listRequests,
  OTHER_PHONE,
  readInspection,
  SERVICE_UNAVAILABLE,
  signIn,
} from '@dev/testing/sendHelpers';
import { SAMPLE_PHONE } from '@dev/testing/testServices';

test('another user does not send a queued inspection, and its author does on return', async () => {
  const app = await startAppOnFakeTimers();
  app.device.network.setConnected(false);
  const { id } = await sendNewInspection(app);
  await app.services.session.getState().endSession('requested');
  app.device.network.setConnected(true);

  await signIn(app, OTHER_PHONE);
  await app.services.sync.retryInspection(id);
  await advanceTime(millisecondsInMinute);
  expect(listRequests(app.api, 'POST /media')).toEqual([]);

  await signIn(app, SAMPLE_PHONE);
  await advanceTime();
  expect((await readInspection(app, id)).status).toBe('sent');
});

test.each([1, 2])(
  'a change of user during upload %d of 2 ends the attempt',
  async (uploadNumber) => {
    const app = await startAppOnFakeTimers();
    app.api.interceptRequests(async (request) => {
      const isTarget = isRoute(request, 'POST /media') && app.api.media.size === uploadNumber - 1;
      if (isTarget) await signIn(app, OTHER_PHONE);
      return undefined;
    });

    const { status } = await sendNewInspection(app, 2);
    await advanceTime(millisecondsInMinute);

    expect(status).toBe('queued');
    expect(listRequests(app.api, 'POST /media')).toHaveLength(uploadNumber);
    expect(listRequests(app.api, 'POST /inspections')).toEqual([]);
  },
);

test.each([1, 2])(
  'a change of user right after the first of %d uploads sends nothing more',
  async (photoCount) => {
    const app = await startAppOnFakeTimers();
    jest
      .spyOn(app.services.repositories.uploads, 'addUpload')
      .mockImplementation(() => signIn(app, OTHER_PHONE));

    await sendNewInspection(app, photoCount);

    expect(app.api.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  },
);

test.each(['requested', 'pinAttemptsExhausted'])(
  'queued inspections survive a sign-out with reason %s',
  async (reason) => {
    const app = await startAppOnFakeTimers();
    app.device.network.setConnected(false);
    await sendNewInspection(app);
    await sendNewInspection(app);
    await app.services.session.getState().endSession(reason);
    app.device.network.setConnected(true);

    await signIn(app, SAMPLE_PHONE);
    await advanceTime();

    expect(app.api.conclusions.size).toBe(2);
  },
);

test('a 401 ends the session, and the queue resumes after the next sign-in', async () => {
  const app = await startAppOnFakeTimers();
  app.api.revokeTokens();

  const { id, status } = await sendNewInspection(app);
  expect([status, app.services.session.getState().signOutReason]).toEqual([
    'queued',
    'unauthorized',
  ]);

  await signIn(app, SAMPLE_PHONE);
  await advanceTime();
  expect((await readInspection(app, id)).status).toBe('sent');
});

test('makes no request after a sign-out', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', SERVICE_UNAVAILABLE);
  await sendNewInspection(app);
  await app.services.session.getState().endSession('requested');
  app.api.requests.length = 0;

  app.device.lifecycle.setVisibility('background');
  app.device.lifecycle.setVisibility('foreground');
  await advanceTime(20 * millisecondsInMinute);

  expect(app.api.requests).toEqual([]);
});
