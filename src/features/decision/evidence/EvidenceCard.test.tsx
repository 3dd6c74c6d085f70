import { screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/interactions';
import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import { buildInspection, getSampleCar } from '@dev/testing/sampleData';
import { addEarlierInspection } from '@dev/testing/sampleEvidence';
import {
  buildConfirmedInspection,
  buildDetailedInspection,
  buildManyFaultInspection,
} from '@dev/testing/sampleInspections';

test('the evidence counts each verdict', async () => {
  await openInspectionScreen('Decision', buildDetailedInspection());

  expect(screen.getByTestId('confirmed-count')).toHaveTextContent('1Confirmed');
  expect(screen.getByTestId('rejected-count')).toHaveTextContent('2Rejected');
  expect(screen.getByTestId('extra-count')).toHaveTextContent('1Extra');
  expect(screen.queryByText(/still pending/)).toBeNull();
});

test('pending findings are counted while there are any', async () => {
  await openInspectionScreen('Decision', buildInspection());

  expect(screen.getByText('1 fault is still pending')).toBeVisible();
});

test('a finding shows its reading against the norm', async () => {
  await openInspectionScreen('Decision', buildConfirmedInspection('23,5'));

  expect(screen.getByRole('button', { name: /Thin flange/ })).toHaveTextContent(
    /Confirmed.*Flange thickness23\.5 mmNorm 24–33 mm.*Out of norm/,
  );
});

test('a fault of an earlier detachment is marked as a repeat', async () => {
  const car = addEarlierInspection(getSampleCar(), new Date(2026, 11, 1).toISOString());
  await openInspectionScreen('Decision', buildInspection(car));

  expect(screen.getByText('Repeat fault, also inspected 1 Dec 2026')).toBeVisible();
});

test('a finding leads to its editor', async () => {
  await openInspectionScreen('Decision', buildConfirmedInspection());

  await pressButton(/Thin flange/);

  expect(await screen.findByRole('button', { name: 'Save finding' })).toBeVisible();
});

test('equipment changes lead to the equipment sheet', async () => {
  await openInspectionScreen('Decision', buildDetailedInspection());

  await pressButton(/Equipment changes.*Brake shoe: Quantity 0 of 8/);

  expect(await screen.findByRole('tab', { name: 'Equipment sheet' })).toBeSelected();
});

test('a car without faults says so', async () => {
  await openInspectionScreen('Decision', buildManyFaultInspection(0));

  expect(screen.getByText(/reported no faults, and no extra faults/)).toBeVisible();
});
