import { act, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/shared/api/queryKeys';
import { pressButton } from '@dev/testing/interactions';
import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import { buildConfirmedInspection, markAsSent } from '@dev/testing/sampleInspections';

test.each([
  ['queued', 'This conclusion is queued and can’t be changed'],
  ['sent', 'This conclusion was sent and can’t be changed'],
])('a %s inspection is read-only', async (status, message) => {
  await openInspectionScreen('Decision', { ...markAsSent(buildConfirmedInspection()), status });

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByText('Transfer confirmed')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('Preview opens the report', async () => {
  await openInspectionScreen('Decision', buildConfirmedInspection());

  await pressButton('Preview');

  expect(await screen.findByRole('heading', { name: /^Report · 5373\s6211/ })).toBeVisible();
});

test('Save PDF opens the share sheet', async () => {
  const app = await openInspectionScreen('Decision', buildConfirmedInspection());

  await pressButton('Save PDF');

  await waitFor(() => expect(app.device.pdf.sharedPdfs).toHaveLength(1));
});

test('a deleted inspection offers the way back to Home', async () => {
  const inspection = buildConfirmedInspection();
  const app = await openInspectionScreen('Decision', inspection);

  await act(() => app.services.repositories.inspections.deleteInspection(inspection.id));
  await pressButton('Back to inspections');

  expect(await screen.findByRole('button', { name: 'New inspection' })).toBeVisible();
});

test('a failed read can be retried', async () => {
  const inspection = buildConfirmedInspection();
  const { services } = await openInspectionScreen('Decision', inspection);
  const findInspection = jest
    .spyOn(services.repositories.inspections, 'findInspection')
    .mockRejectedValue(new Error('disk I/O error'));
  await act(() =>
    services.queryClient.resetQueries({ queryKey: queryKeys.inspection(inspection.id) }),
  );
  await screen.findByText('Couldn’t load this');
  findInspection.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeVisible();
});
