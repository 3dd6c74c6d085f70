import { act, screen } from '@testing-library/react-native';

import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import {
  buildDetailedInspection,
  buildManyFaultInspection,
  markAsSent,
} from '@dev/testing/sampleInspections';

test.each([
  'Transfer to the non-working fleet confirmed',
  'WT-2027-900001',
  'Irina Sokolova, ID 04117',
  'Taiga depot (873308)',
  'Sibir Wagon Lines',
  '56.06301, 85.62611 · ±5 m',
  '64 mm',
  'The second rung is torn off.',
  'Quantity 0 of 8 · Missing Note: Both bogies',
  'Photos of the car',
])('the preview of a sent inspection shows "%s"', async (text) => {
  await openInspectionScreen('Report', markAsSent(buildDetailedInspection()));

  expect(screen.getByText(text)).toBeVisible();
});

test('the preview of an empty draft is marked and names its empty sections', async () => {
  await openInspectionScreen('Report', buildManyFaultInspection(0));

  expect(screen.getByText('Draft, not sent')).toBeVisible();
  expect(screen.getByText('The railway reported no faults.')).toBeVisible();
  expect(screen.getByText('None found.')).toBeVisible();
  expect(screen.getByText('No changes.')).toBeVisible();
});

test('the preview marks a missing thumbnail, in the app’s language', async () => {
  const inspection = buildDetailedInspection();
  const app = await openInspectionScreen('Report', inspection);
  app.device.files.deleteFile(inspection.photos[0].thumbnailPath);

  await act(() => app.services.settings.getState().updateSettings({ language: 'ru' }));

  expect(await screen.findByText('Файл фото отсутствует')).toBeVisible();
});
