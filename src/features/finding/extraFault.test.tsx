import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIMITS } from '@/domain/limits';
import {
  answerDialog,
  installFakeTimers,
  openEditor,
  readFinding,
  typeText,
} from '@dev/testing/findingEditor';
import { pressButton } from '@dev/testing/interactions';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { buildInspection } from '@dev/testing/sampleData';
import { addEvidence, addExtraFault } from '@dev/testing/sampleEvidence';
import { startSignedInApp } from '@dev/testing/testServices';
import type { SignedInApp } from '@dev/testing/testServices';

installFakeTimers();

describe('the catalog', () => {
  async function openCatalog(inspection = buildInspection(), prepare?: (app: SignedInApp) => void) {
    const app = await startSignedInApp();
    await app.services.sync.refreshAll();
    prepare?.(app);
    const routes = [{ name: 'Overview', params: { inspectionId: inspection.id } }];
    await renderMainScreens(app, { inspections: [inspection], routes });
    await pressButton('Add fault');
    return { ...app, inspectionId: inspection.id };
  }

  async function searchCatalog(query: string) {
    await fireEvent.changeText(await screen.findByPlaceholderText('Code or name'), query);
  }

  test.each(['567', ' BROKEN  ladder'])(
    'the query %j finds a fault, whose editor opens',
    async (query) => {
      const app = await openCatalog();
      await searchCatalog(query);
      await pressButton(/Ladder broken/);

      expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
      expect(await readFinding(app)).toMatchObject({
        faultCode: '567',
        report: null,
        verdict: 'pending',
      });
    },
  );

  test('a code of this inspection is marked', async () => {
    await openCatalog();

    expect(
      await screen.findByRole('button', { name: /Thin flange.*Already in this inspection/ }),
    ).toBeOnTheScreen();
  });

  test('a query without a match says what to try', async () => {
    await openCatalog();
    await searchCatalog('propeller');

    expect(screen.getByText('No such fault')).toBeOnTheScreen();
  });

  test('a catalog that was never downloaded says so', async () => {
    await openCatalog(buildInspection(), ({ services }) => {
      jest.spyOn(services.repositories.catalogs, 'listFaultCodes').mockResolvedValue([]);
    });

    expect(await screen.findByText('The fault catalog isn’t on this phone yet')).toBeOnTheScreen();
  });

  test('a catalog that is still loading says so', async () => {
    await openCatalog(buildInspection(), ({ services }) => {
      jest
        .spyOn(services.repositories.catalogs, 'listFaultCodes')
        .mockReturnValue(new Promise(() => {}));
    });

    expect(await screen.findByText('Loading…')).toBeOnTheScreen();
  });

  test('a catalog that cannot be read offers a retry', async () => {
    await openCatalog(buildInspection(), ({ services }) => {
      jest
        .spyOn(services.repositories.catalogs, 'listFaultCodes')
        .mockRejectedValueOnce(new Error('disk I/O error'));
    });
    await pressButton('Try again');

    expect(await screen.findByText('Tread shelling')).toBeOnTheScreen();
  });

  test('an inspection at the fault limit takes no more', async () => {
    let inspection = buildInspection();
    while (inspection.findings.length < LIMITS.findingCount)
      inspection = addExtraFault(inspection, '567');
    await openCatalog(inspection);

    expect(await screen.findByText('An inspection holds at most 100 faults.')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  const DELETE_TITLE = 'Delete this fault?';

  function openExtraFault(photoCount: number, voiceNoteCount = 0) {
    return openEditor(
      addEvidence(addExtraFault(buildInspection(), '107'), photoCount, voiceNoteCount),
    );
  }

  test('needs a description, its required readings and a photo, and no verdict', async () => {
    await openExtraFault(0);
    await pressButton('Save fault');

    expect(await screen.findByText('Describe the fault')).toBeOnTheScreen();
    expect(screen.getByText('Enter this measurement to confirm the fault')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one photo to confirm the fault')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('saves a complete fault as confirmed', async () => {
    const app = await openExtraFault(1);
    await typeText('Description', 'Second wheelset');
    await typeText('Shelling depth', '12');
    await pressButton('Save fault');
    await waitFor(() => expect(screen.queryByText('Photos')).toBeNull());

    expect(await readFinding(app)).toMatchObject({
      verdict: 'confirmed',
      description: 'Second wheelset',
    });
  });

  test('deletes the fault and its files only after a confirmation', async () => {
    const app = await openExtraFault(1, 1);
    await pressButton('Delete fault');
    await answerDialog(DELETE_TITLE, 'Cancel');
    expect(app.device.files.listAllFiles()).toHaveLength(3);

    await pressButton('Delete fault');
    await answerDialog(DELETE_TITLE, 'Delete');
    await waitFor(() => expect(screen.queryByText('Photos')).toBeNull());
    expect((await readFinding(app)).faultCode).toBe('102');
    expect(app.device.files.listAllFiles()).toEqual([]);
  });

  test('keeps the files when the deletion cannot be stored', async () => {
    const app = await openExtraFault(1);
    app.device.sql.setWritesFailing(true);
    await pressButton('Delete fault');
    await answerDialog(DELETE_TITLE, 'Delete');
    await answerDialog('Phone storage is full', 'OK');

    expect(app.device.files.listAllFiles()).toHaveLength(2);
  });
});
