import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createExtraFinding } from '@/domain/createFinding';
import {
  addExtraFinding,
  setDecision,
  setFindingFields,
  setSummary,
} from '@/domain/inspectionEdits';
import { getMediaDirectory } from '@/domain/mediaPaths';
import { queryKeys } from '@/shared/api/queryKeys';
import { openOverview, waitForMountTimers } from '@dev/testing/openOverview';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import {
  applyEdits,
  buildInspection,
  completeInspection,
  confirmFinding,
  getSampleCar,
  SAMPLE_FIX,
  SAMPLE_TIME,
  THREE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';
import { restartSignedInApp } from '@dev/testing/testServices';

const ladder = createExtraFinding(randomUUID(), {
  code: '567',
  title: 'Ladder broken',
  measurementTemplates: [],
});

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('the header', () => {
  test('shows the car, its repair type, the station and the start coordinates', async () => {
    await openOverview(buildInspection());

    expect(screen.getByText('5373 6211')).toBeVisible();
    expect(screen.getByText('Gondola · Current repair')).toBeVisible();
    expect(await findButton('Station/depot: Taiga depot, 56.06237, 85.62534 · ±8 m')).toBeVisible();
  });

  test('marks a mocked fix', async () => {
    await openOverview({ ...buildInspection(), startFix: { ...SAMPLE_FIX, isMocked: true } });

    expect(screen.getByText(/Simulated location/)).toBeVisible();
  });
});

describe('the fault list', () => {
  test('shows each fault’s state and evidence, and the panel counts them', async () => {
    const draft = buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER));

    await openOverview(applyEdits(draft, confirmFinding(draft.findings[0]!, 2)));

    expect(await findButton('102 Thin flange, Confirmed, 15 mm · 2 photos')).toBeVisible();
    expect(await findButton(/^107 Tread shelling, Pending, Reported \d+ Jan/)).toBeVisible();
    expect(screen.getByText('1 of 3 faults checked')).toBeVisible();
    expect(screen.getByText('Transfer not decided')).toBeVisible();
  });

  test('summarizes several readings by the one outside its norm', async () => {
    const draft = buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER));
    const readings = { 'shelling-depth': '4', 'shelling-length': '64' };

    await openOverview(applyEdits(draft, setFindingFields(draft.findings[1]!.id, { readings })));

    expect(await findButton('107 Tread shelling, Pending, 64 mm')).toBeVisible();
  });

  test('tells two reports of one code apart by their violations', async () => {
    const car = getSampleCar('63815021');

    await openOverview(buildInspection(car));

    expect(await screen.findByText(car.faults[0]!.reportedViolation)).toBeVisible();
    expect(screen.getByText(car.faults[1]!.reportedViolation)).toBeVisible();
  });

  test('marks a fault that an earlier detachment had within 90 days', async () => {
    const car = getSampleCar();
    car.earlierInspections.push({
      inspectionId: randomUUID(),
      detachmentId: 'D-earlier',
      inspectedAt: '2026-12-02T12:00:00Z',
      transferVerdict: 'confirm',
      action: 'none',
      newRepairType: null,
      findings: [{ faultCode: '102', verdict: 'confirmed', isExtra: false }],
    });

    await openOverview(buildInspection(car));

    expect(await screen.findByText(/^Repeat · \d Dec 2026$/)).toBeVisible();
  });

  test('a car without faults can still get extra faults and a decision', async () => {
    await openOverview(buildInspection(getSampleCar('61047296')));

    expect(await screen.findByText('No faults reported')).toBeVisible();
    expect(await findButton('Add fault')).toBeEnabled();
    expect(await findButton('Decision')).toBeEnabled();
  });

  test('a saved extra fault is marked as extra', async () => {
    await openOverview(
      applyEdits(
        buildInspection(),
        addExtraFinding(ladder),
        setFindingFields(ladder.id, { description: 'Cracked rung' }),
        confirmFinding(ladder),
      ),
    );

    expect(await findButton('567 Ladder broken, Extra, 1 photo')).toBeVisible();
  });

  test('an unfinished extra fault is pending, and the panel says so', async () => {
    await openOverview(applyEdits(completeInspection(buildInspection()), addExtraFinding(ladder)));

    expect(await findButton('567 Ladder broken, Pending, No evidence yet')).toBeVisible();
    expect(screen.getByText('An extra fault is unfinished')).toBeVisible();
  });

  test('a fault opens its editor', async () => {
    await openOverview(buildInspection());

    await fireEvent.press(await findButton(/^102 Thin flange/));

    expect(await findButton('Save finding')).toBeVisible();
  });
});

test('the open tab resumes after a restart', async () => {
  const app = await openOverview(buildInspection());
  await fireEvent.press(screen.getByRole('tab', { name: 'Passport' }));
  await screen.findByText('Build year');

  await screen.unmount();
  await renderMainScreens(await restartSignedInApp(app));

  expect(await screen.findByRole('tab', { name: 'Passport', selected: true })).toBeVisible();
});

describe('deleting a draft', () => {
  const inspection = completeInspection(buildInspection());

  test('a confirmation removes the inspection and its files, and returns to Home', async () => {
    const { device, services } = await openOverview(inspection);

    await fireEvent.press(await findButton(/Delete inspection/));
    await fireEvent.press(await findButton('Delete'));

    expect(await screen.findByText(/No inspections yet/)).toBeVisible();
    expect(await services.repositories.inspections.findInspection(inspection.id)).toBeNull();
    expect(device.files.listFiles(getMediaDirectory(inspection.id))).toEqual([]);
  });

  test('Cancel keeps the inspection', async () => {
    const { services } = await openOverview(inspection);

    await fireEvent.press(await findButton(/Delete inspection/));
    await fireEvent.press(await findButton('Cancel'));

    expect(await services.repositories.inspections.findInspection(inspection.id)).not.toBeNull();
  });

  test('a failed deletion keeps the files', async () => {
    const { device } = await openOverview(inspection);
    device.sql.setWritesFailing(true);

    await fireEvent.press(await findButton(/Delete inspection/));
    await fireEvent.press(await findButton('Delete'));

    await screen.findByText('Phone storage is full');
    expect(device.files.listFiles(getMediaDirectory(inspection.id))).toHaveLength(2);
  });
});

describe('after Send', () => {
  const inspection = applyEdits(
    completeInspection(buildInspection()),
    setDecision({ action: 'changeRepair', newRepairType: 'depot' }),
    setSummary('The wheelset must be replaced.'),
  );

  async function queueFromPassportTab() {
    const app = await openOverview(inspection, 'Passport');
    await act(async () => {
      app.device.network.setConnected(false);
      await app.services.sync.sendInspection(inspection.id, {
        conclusionFix: SAMPLE_FIX,
        concludedAt: SAMPLE_TIME,
        acknowledgedContradictions: [],
      });
    });
    await screen.findByRole('heading', { name: 'Queued' });
    return app;
  }

  test('the first tab opens with the timeline and the decision', async () => {
    await queueFromPassportTab();

    expect(await screen.findByText('Conclusion formed')).toBeVisible();
    expect(screen.getByText('Transfer confirmed')).toBeVisible();
    expect(screen.getByText('Current repair → Depot repair')).toBeVisible();
    expect(screen.getByText('The wheelset must be replaced.')).toBeVisible();
  });

  test('Save PDF replaces every control that edits', async () => {
    await queueFromPassportTab();
    await screen.findByText('Conclusion formed');

    expect(await findButton('Save PDF')).toBeVisible();
    const editingControls = /Decision|Add fault|Refresh car data|Delete inspection|Station\/depot/;
    expect(screen.queryAllByRole('button', { name: editingControls })).toEqual([]);
  });
});

test('an inspection that fails to load can be retried', async () => {
  const inspection = buildInspection();
  const { services } = await openOverview(inspection);
  const findInspection = jest.spyOn(services.repositories.inspections, 'findInspection');
  findInspection.mockRejectedValue(new Error('disk I/O error'));
  await act(() =>
    services.queryClient.resetQueries({ queryKey: queryKeys.inspection(inspection.id) }),
  );
  const retryButton = await findButton('Try again');
  findInspection.mockRestore();

  await fireEvent.press(retryButton);
  await screen.findByText('5373 6211');
  await waitForMountTimers();

  expect(await findButton(/^102 Thin flange/)).toBeVisible();
});

test('an inspection that no longer exists says so', async () => {
  const inspection = buildInspection();
  const { services } = await openOverview(inspection);

  await act(() => services.repositories.inspections.deleteInspection(inspection.id));

  expect(await screen.findByText('This inspection is gone')).toBeVisible();
});
