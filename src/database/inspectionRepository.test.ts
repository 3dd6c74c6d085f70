import * as fc from 'fast-check';

import { createExtraFinding } from '@/domain/createFinding';
import * as edits from '@/domain/inspectionEdits';
import { StatusTransitionError } from '@/domain/status';
import { NodeSqlConnection } from '@dev/testing/NodeSqlConnection';
import { openRepositories } from '@dev/testing/openRepositories';
import {
  applyEdits,
  buildInspection,
  buildPhoto,
  completeInspection,
  SAMPLE_TIME,
} from '@dev/testing/sampleData';

const draft = buildInspection();
const [finding] = draft.findings;

async function openWith(inspection, connection = new NodeSqlConnection()) {
  const { inspections } = await openRepositories(connection);
  await inspections.addInspection(inspection);
  return inspections;
}

test('a restart after any sequence of edits loses nothing', async () => {
  const text = fc.string({ unit: 'binary' });
  const photo = buildPhoto(draft.id);
  const anyEdit = fc.oneof(
    text.map((value) => edits.setFindingFields(finding.id, { text: value })),
    fc
      .oneof(text, fc.constant('24,5'))
      .map((value) =>
        edits.setFindingFields(finding.id, { readings: { [finding.templates[0].id]: value } }),
      ),
    fc
      .constantFrom('confirmed', 'rejected')
      .map((draftVerdict) => edits.setFindingFields(finding.id, { draftVerdict })),
    fc.constantFrom(
      edits.saveFinding(finding.id),
      edits.addPhoto(finding.id, photo),
      edits.removePhoto(finding.id, photo.id),
      edits.addPhoto(null, photo),
    ),
    fc.uuid().map((id) => edits.addVoiceNote(finding.id, { id, path: id, durationSec: 3 })),
    fc
      .uuid()
      .map((id) =>
        edits.addExtraFinding(
          createExtraFinding(id, { code: '567', title: 'Ladder', measurementTemplates: [] }),
        ),
      ),
    fc
      .nat(9)
      .map((actualQty) => edits.setEquipmentValues(draft.equipment[0].recorded.id, { actualQty })),
    fc
      .constantFrom('confirm', 'reject')
      .map((transferVerdict) => edits.setDecision({ transferVerdict })),
    text.map((name) => edits.setStation(name, null)),
    text.map(edits.setSummary),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyEdit, { minLength: 1, maxLength: 30, size: 'max' }),
      async (editSequence) => {
        const connection = new NodeSqlConnection();
        const inspections = await openWith(draft, connection);
        await Promise.all(editSequence.map((edit) => inspections.editInspection(draft.id, edit)));

        const restarted = await openRepositories(connection.reopen());

        const stored = await restarted.inspections.findInspection(draft.id);
        expect({ ...stored, updatedAt: SAMPLE_TIME }).toEqual(applyEdits(draft, ...editSequence));
      },
    ),
    { seed: 1 },
  );
});

describe.each(['queued', 'sent'])('a %s inspection', (status) => {
  const inspection = { ...completeInspection(draft), status };

  test('refuses an edit', async () => {
    const inspections = await openWith(inspection);

    await expect(inspections.editInspection(draft.id, edits.setSummary('Late'))).rejects.toThrow(
      StatusTransitionError,
    );
  });

  test('refuses deletion', async () => {
    const inspections = await openWith(inspection);

    await expect(inspections.deleteInspection(draft.id)).rejects.toThrow('cannot be deleted');
  });
});

test('a failed write rejects and keeps the earlier content', async () => {
  const connection = new NodeSqlConnection();
  const inspections = await openWith(draft, connection);
  connection.setWritesFailing(true);

  await expect(inspections.editInspection(draft.id, edits.setSummary('Lost'))).rejects.toThrow();

  expect(await inspections.findInspection(draft.id)).toEqual(draft);
});

test('an unsent inspection is found for its own user only', async () => {
  const inspections = await openWith(draft);

  expect(await inspections.findUnsentInspection(draft.userId, draft.car.number)).toEqual(draft);
  expect(await inspections.findUnsentInspection('another user', draft.car.number)).toBeNull();
});

test('an edit keeps a change that another repository has stored since its last write', async () => {
  const connection = new NodeSqlConnection();
  const inspections = await openWith(draft, connection);
  const other = await openRepositories(connection);
  await other.inspections.editInspection(draft.id, edits.setSummary('Stored by the other'));

  const edited = await inspections.editInspection(
    draft.id,
    edits.setFindingFields(finding.id, { text: 'Note' }),
  );

  expect(edited.summary).toBe('Stored by the other');
});
