import { screen, waitFor } from '@testing-library/react-native';

import { setDecision } from '@/domain/inspectionEdits';
import { pressButton, pressRadio } from '@dev/testing/interactions';
import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import { applyEdits, getSampleCar } from '@dev/testing/sampleData';
import { buildConfirmedInspection } from '@dev/testing/sampleInspections';

const SAME_TYPE_MESSAGE = 'Already assigned. Choose a different type.';

function openDecision(decision = {}) {
  return openInspectionScreen(
    'Decision',
    applyEdits(buildConfirmedInspection(), setDecision(decision)),
  );
}

async function openRepairTypes(carFields) {
  const car = { ...getSampleCar(), ...carFields };
  const app = await openInspectionScreen('Decision', buildConfirmedInspection('23', car));
  await pressRadio(/Change repair type/);
  await screen.findByRole('heading', { name: 'New repair type' });
  return app;
}

function waitForChecked(name) {
  return screen.findByRole('radio', { name, checked: true });
}

test('nothing is preselected', async () => {
  await openDecision();

  expect(screen.getAllByRole('radio')).toHaveLength(5);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a transfer verdict is stored at once, with no action', async () => {
  const app = await openDecision();

  await pressRadio(/Confirm transfer/);

  await waitForChecked(/Confirm transfer/);
  expect(screen.getByRole('radio', { name: /No action/ })).toBeChecked();
  expect(await app.getStoredInspection()).toMatchObject({
    status: 'ready',
    transferVerdict: 'confirm',
  });
});

test('No action can be chosen before the transfer verdict', async () => {
  await openDecision();

  await pressRadio(/No action/);

  expect(await waitForChecked(/No action/)).toBeVisible();
});

test('a choice whose write fails is reported and does not look chosen', async () => {
  const app = await openDecision();
  app.device.sql.setWritesFailing(true);

  await pressRadio(/Confirm transfer/);
  await screen.findByText('Phone storage is full');
  await pressButton('OK');

  expect(await screen.findByRole('radio', { name: /Confirm transfer/ })).not.toBeChecked();
});

test('a sorting replaces a repair type change and clears the new type', async () => {
  const app = await openDecision({ action: 'changeRepair', newRepairType: 'depot' });

  await pressRadio(/Start sorting/);

  await waitForChecked(/Start sorting/);
  expect(await app.getStoredInspection()).toMatchObject({ action: 'sorting', newRepairType: null });
});

test('a new repair type is stored and shown beside the assigned one', async () => {
  const app = await openRepairTypes();

  await pressRadio(/Depot repair/);

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'New repair type' })).toBeNull(),
  );
  expect(await waitForChecked(/Current repair → Depot repair/)).toBeVisible();
  expect((await app.getStoredInspection()).newRepairType).toBe('depot');
});

test('the assigned repair type is rejected with a message', async () => {
  const app = await openRepairTypes({ assignedRepairType: 'depot' });

  await pressRadio(/Depot repair.*Assigned now/);

  expect(await screen.findByText(SAME_TYPE_MESSAGE)).toBeVisible();
  expect((await app.getStoredInspection()).newRepairType).toBeNull();
});

test('a new type that a car refresh has made the assigned one is an error', async () => {
  await openDecision({ action: 'changeRepair', newRepairType: 'current' });

  expect(screen.getByText(SAME_TYPE_MESSAGE)).toBeVisible();
});

test('the repair type sheet shows the last and next repair dates', async () => {
  await openRepairTypes({ lastDepotRepair: '2024-03-14', nextRepairDue: '2099-03-14' });

  expect(screen.getByText('Last done 14 Mar 2024')).toBeVisible();
  expect(screen.getByText('Next scheduled repair: 14 Mar 2099')).toBeVisible();
});

test('the repair type sheet says when a scheduled repair is overdue', async () => {
  await openRepairTypes({ nextRepairDue: '2020-01-01' });

  expect(screen.getByText(/days overdue/)).toBeVisible();
});

test('the repair type sheet says when dates are not on record', async () => {
  await openRepairTypes({
    lastDepotRepair: '2024-03-14',
    lastCapitalRepair: null,
    nextRepairDue: null,
  });

  expect(screen.getByText('No earlier repair on record')).toBeVisible();
  expect(screen.getByText('No scheduled repair on record')).toBeVisible();
});
