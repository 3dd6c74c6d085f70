import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { Car } from '@/shared/api/types';
import { openOverview } from '@dev/testing/openOverview';
import { buildInspection, getSampleCar, THREE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';

async function openPassport(fields: Partial<Car>) {
  const car = { ...getSampleCar(THREE_FAULT_CAR_NUMBER), ...fields };
  await openOverview(buildInspection(car), 'Passport');
  await screen.findByText('Build year');
}

function getDateFromToday(dayCount: number) {
  return lightFormat(addDays(Date.now(), dayCount), 'yyyy-MM-dd');
}

test('the passport shows its seven fields, with each date as recorded', async () => {
  await openPassport({ tareTons: 23.5, lastDepotRepair: '2024-03-01' });

  const expectedValues = {
    'Build year': '2012',
    Owner: 'Sibir Wagon Lines',
    Type: 'Gondola',
    'Tare weight': '23.5 t',
    'Last depot repair': '1 Mar 2024',
    'Last capital repair': '27 Sep 2023',
    'Next scheduled repair': '6 Feb 2028',
  };
  for (const [label, value] of Object.entries(expectedValues)) {
    expect(screen.getByText(label).parent).toHaveTextContent(label + value);
  }
});

test('a missing date reads "No record"', async () => {
  await openPassport({ lastCapitalRepair: null, nextRepairDue: null });

  expect(screen.getAllByText('No record')).toHaveLength(2);
});

test.each([
  [-52, 'Scheduled repair is 52 days overdue'],
  [0, 'Scheduled repair is due today'],
  [1, 'Scheduled repair is due in 1 day'],
])('a repair due in %d days is marked', async (dayCount, expectedText) => {
  await openPassport({ nextRepairDue: getDateFromToday(dayCount) });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a distant repair is not marked', async () => {
  await openPassport({ nextRepairDue: getDateFromToday(200) });

  expect(screen.queryByText(/^Scheduled repair is/)).toBeNull();
});

test('an earlier inspection shows its date, decision, codes and verdicts', async () => {
  await openPassport({
    earlierInspections: [
      {
        inspectionId: 'earlier',
        detachmentId: getSampleCar(THREE_FAULT_CAR_NUMBER).detachmentId,
        inspectedAt: '2026-12-02T12:00:00Z',
        transferVerdict: 'reject',
        action: 'sorting',
        newRepairType: null,
        findings: [
          { faultCode: '102', verdict: 'rejected', isExtra: false },
          { faultCode: '567', verdict: 'confirmed', isExtra: true },
        ],
      },
    ],
  });

  expect(screen.getByText('Transfer rejected').parent).toHaveTextContent(
    /Dec 2026 · This detachment.*Sorting started.*102 Rejected.*567 Extra/,
  );
});

test('a car without earlier inspections says so', async () => {
  await openPassport({});

  expect(screen.getByText('This car has no earlier inspections on record.')).toBeVisible();
});
