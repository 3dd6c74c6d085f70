import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setEquipmentValues } from '@/domain/inspectionEdits';
import { answerDialog } from '@dev/testing/findingEditor';
import { openOverview } from '@dev/testing/openOverview';
import { applyEdits, buildInspection, getSampleCar } from '@dev/testing/sampleData';
import type { SignedInApp } from '@dev/testing/testServices';

import { QuantityStepper } from './QuantityStepper';

// Every row renders one stepper, so its calls count the rows' renders.
jest.mock('./QuantityStepper', () => ({
  QuantityStepper: jest.fn(jest.requireActual('./QuantityStepper').QuantityStepper),
}));

const inspection = buildInspection();

async function openEquipment(openedInspection = inspection) {
  const app = await openOverview(openedInspection, 'Equipment');
  await screen.findByText('Brake shoe');
  return app;
}

async function readRow({ services }: SignedInApp, itemId: string) {
  const stored = await act(() => services.repositories.inspections.findInspection(inspection.id));
  return stored?.equipment.find(({ recorded }) => recorded.id === itemId);
}

const toggleRow = (name: string) => fireEvent.press(screen.getByText(name));

test('a changed row is marked and counted until its value is restored', async () => {
  await openEquipment();

  await fireEvent.press(screen.getByLabelText('Brake shoe: one less'));
  expect(await screen.findByText('Expected 8 · changed')).toBeVisible();
  expect(screen.getByText('1 changed')).toBeVisible();

  await fireEvent.press(screen.getByLabelText('Brake shoe: one more'));
  await waitFor(() => expect(screen.queryByText(/changed/)).toBeNull());
});

test('every quick tap counts, and the quantity stops at 0', async () => {
  const app = await openEquipment();
  const decreaseButton = screen.getByLabelText('Wheelset: one less');

  for (let tapCount = 0; tapCount < 6; tapCount++) await fireEvent.press(decreaseButton);

  await waitFor(() => expect(screen.getByLabelText('Wheelset: one less')).toBeDisabled());
  expect(await readRow(app, 'wheelset')).toMatchObject({ actualQty: 0 });
});

test('a typed 0 is stored as 0', async () => {
  const app = await openEquipment();

  await fireEvent.changeText(screen.getByLabelText('Brake shoe: actual quantity'), '0');

  await screen.findByText('1 changed');
  expect(await readRow(app, 'brake-shoe')).toMatchObject({ actualQty: 0 });
});

test.each(['', '1,5', '-1', '1000'])('the quantity "%s" stores nothing', async (text) => {
  const app = await openEquipment();
  const input = screen.getByLabelText('Brake shoe: actual quantity');

  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('8');
  expect(await readRow(app, 'brake-shoe')).toMatchObject({ actualQty: 8 });
});

test('a condition and a note are stored at once, in their own row', async () => {
  const app = await openEquipment();
  await toggleRow('Brake shoe');

  await fireEvent.press(screen.getByRole('radio', { name: 'Missing' }));
  await fireEvent.changeText(screen.getByLabelText('Brake shoe: note'), 'Second bogie');
  await toggleRow('Wheelset');

  await screen.findByText('1 changed');
  expect(screen.getByLabelText('Wheelset: note')).toHaveDisplayValue('');
  expect(await readRow(app, 'wheelset')).toMatchObject({ condition: 'ok', note: '' });
  expect(await readRow(app, 'brake-shoe')).toMatchObject({
    condition: 'missing',
    note: 'Second bogie',
  });
});

test('typing a note renders no other row', async () => {
  await openEquipment();
  await toggleRow('Brake shoe');
  jest.mocked(QuantityStepper).mockClear();

  await fireEvent.changeText(screen.getByLabelText('Brake shoe: note'), 'W');
  await screen.findByText('1 changed');

  const renderedNames = jest.mocked(QuantityStepper).mock.calls.map(([props]) => props.itemName);
  expect(new Set(renderedNames)).toEqual(new Set(['Brake shoe']));
});

test('an opened row shows its record and part numbers', async () => {
  await openEquipment();

  await toggleRow('Wheelset');

  expect(screen.getByText('On record: 4 · OK')).toBeVisible();
  expect(screen.getByText(inspection.equipment[0]!.recorded.partNumbers[0]!)).toBeVisible();
});

test('a sent inspection shows its edits without any input', async () => {
  const values = { actualQty: 0, condition: 'missing', note: 'All stolen' } as const;
  const edited = applyEdits(inspection, setEquipmentValues('brake-shoe', values));

  await openEquipment({ ...edited, status: 'sent' });

  expect(screen.getByText('Expected 8 · Missing · changed')).toBeVisible();
  expect(screen.getByText('0')).toBeVisible();
  expect(screen.getByText('All stolen')).toBeVisible();
  expect(screen.queryAllByLabelText(/^Brake shoe: /)).toEqual([]);
});

test('a car without equipment says so', async () => {
  await openOverview(buildInspection({ ...getSampleCar(), equipment: [] }), 'Equipment');

  expect(await screen.findByText('No equipment sheet')).toBeVisible();
});

test('a note whose write fails is marked as unsaved until a later write stores it', async () => {
  const app = await openEquipment();
  await toggleRow('Brake shoe');
  const input = screen.getByLabelText('Brake shoe: note');
  app.device.sql.setWritesFailing(true);

  await fireEvent.changeText(input, 'Second bogie');
  await answerDialog('Phone storage is full', 'OK');
  expect(await screen.findByText('This note is not saved yet')).toBeVisible();

  app.device.sql.setWritesFailing(false);
  await fireEvent(input, 'blur');
  await waitFor(() => expect(screen.queryByText('This note is not saved yet')).toBeNull());
  expect(await readRow(app, 'brake-shoe')).toMatchObject({ note: 'Second bogie' });
});
