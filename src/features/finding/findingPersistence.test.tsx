import { screen, waitFor } from '@testing-library/react-native';

import {
  answerDialog,
  chooseVerdict,
  installFakeTimers,
  openEditor,
  readFinding,
  restartAtEditor,
  typeText,
} from '@dev/testing/findingEditor';
import { pressButton } from '@dev/testing/interactions';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { buildInspection, completeInspection } from '@dev/testing/sampleData';
import { addEvidence } from '@dev/testing/sampleEvidence';
import { startSignedInApp } from '@dev/testing/testServices';

installFakeTimers();

const STORAGE_FULL = 'Phone storage is full';

function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByText('Photos')).toBeNull());
}

describe('after a force-quit', () => {
  test('a saved finding has its changed text and all attachments, and saves again', async () => {
    const app = await openEditor(addEvidence(completeInspection(buildInspection(), 2), 0, 1));
    await typeText('Comment', 'Changed text');
    await readFinding(app);
    const restarted = await restartAtEditor(app);

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Changed text');
    expect(screen.getAllByRole('button', { name: /^Photo \d of 2/ })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Play voice note 1' })).toBeOnTheScreen();
    await pressButton('Save finding');
    await waitForEditorToClose();
    expect((await readFinding(restarted)).verdict).toBe('confirmed');
  });

  test('a half-typed reading and the unsaved verdict are back', async () => {
    const app = await openEditor();
    await typeText('Flange thickness', '2,');
    await chooseVerdict('Reject');
    await readFinding(app);
    await restartAtEditor(app);

    expect(screen.getByLabelText('Flange thickness')).toHaveDisplayValue('2,');
    expect(screen.getByRole('radio', { name: 'Reject' })).toBeChecked();
  });

  test('thumbnails load from a documents directory that has moved', async () => {
    const app = await openEditor(addEvidence(buildInspection(), 1));
    const restarted = await restartAtEditor(app, ({ device }) => device.files.moveDocumentsRoot());

    const { thumbnailPath } = (await readFinding(restarted)).photos[0]!;
    expect(screen.getByTestId('thumbnail')).toHaveProp('source', [
      { uri: `file:///container-2/documents/${thumbnailPath}` },
    ]);
  });
});

describe('when a write fails', () => {
  async function failToWriteComment() {
    const app = await openEditor(completeInspection(buildInspection()));
    app.device.sql.setWritesFailing(true);
    await typeText('Comment', 'Typed while full');
    await answerDialog(STORAGE_FULL, 'OK');
    return app;
  }

  test('Save stays in the editor and says that the changes are not saved', async () => {
    const app = await failToWriteComment();
    await pressButton('Save finding');
    await answerDialog(STORAGE_FULL, 'OK');

    expect(screen.getByText('Your last changes are not saved yet')).toBeOnTheScreen();
    expect(await readFinding(app)).toMatchObject({ text: '', verdict: 'confirmed' });
  });

  test('a later Save stores the text whose write failed', async () => {
    const app = await failToWriteComment();
    app.device.sql.setWritesFailing(false);
    await pressButton('Save finding');
    await waitForEditorToClose();

    expect((await readFinding(app)).text).toBe('Typed while full');
  });

  test('Back asks before it drops the text', async () => {
    await failToWriteComment();
    await pressButton('Back');
    await answerDialog('Leave without saving?', 'Stay');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Typed while full');

    await pressButton('Back');
    await answerDialog('Leave without saving?', 'Leave');
    await waitForEditorToClose();
  });
});

describe('opening', () => {
  /** The first read of an inspection checks the resume record, and the second is the editor's. */
  async function openWithEditorRead(readInspection: () => Promise<null>) {
    const app = await startSignedInApp();
    const inspection = buildInspection();
    const params = { inspectionId: inspection.id, findingId: inspection.findings[0]!.id };
    jest
      .spyOn(app.services.repositories.inspections, 'findInspection')
      .mockResolvedValueOnce(inspection)
      .mockImplementationOnce(readInspection);
    await renderMainScreens(app, {
      inspections: [inspection],
      routes: [{ name: 'Finding', params }],
    });
  }

  test('a failed read can be tried again', async () => {
    await openWithEditorRead(() => Promise.reject(new Error('disk I/O error')));
    await pressButton('Try again');

    expect(await screen.findByText('Thin flange')).toBeOnTheScreen();
  });

  test('an inspection that is gone says so', async () => {
    await openWithEditorRead(() => Promise.resolve(null));

    expect(await screen.findByText('This inspection is gone')).toBeOnTheScreen();
  });

  test('400 MB of free space gives a warning', async () => {
    const app = await startSignedInApp();
    app.device.files.setFreeBytes(400e6);
    await openEditor(buildInspection(), app);

    expect(screen.getByText('Phone storage is almost full')).toBeOnTheScreen();
  });
});
