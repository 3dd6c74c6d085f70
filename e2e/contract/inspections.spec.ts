import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Conclusion } from '@/shared/api/types';

import { describeError, test } from './fixtures';
import {
  createConclusion,
  createFinding,
  createPhoto,
  inspectedCar,
  postConclusion,
  uploadMedia,
} from './requests';

test('a repeated conclusion returns the same server reference', async ({ inspector }) => {
  const conclusion = createConclusion(inspector);
  const first = await postConclusion(inspector, conclusion);

  const second = await postConclusion(inspector, conclusion);

  expect(first.data).toEqual({ serverRef: expect.stringMatching(/^WT-\d{4}-\d{6}$/) });
  expect(second).toMatchObject({ status: 200, data: first.data });
});

test('another body under an accepted key tells the author the stored reference', async ({
  inspector,
}) => {
  const conclusion = createConclusion(inspector);
  const first = await postConclusion(inspector, conclusion);

  const response = await postConclusion(inspector, { ...conclusion, summary: 'Edited' });

  expect(response).toMatchObject(describeError(409, 'already_accepted'));
  expect(response.data.serverRef).toBe(first.data.serverRef);
});

test('an accepted key does not reveal the reference to another inspector', async ({
  inspector,
  colleague,
}) => {
  const conclusion = createConclusion(inspector);
  await postConclusion(inspector, conclusion);

  const response = await postConclusion(
    colleague,
    createConclusion(colleague, { id: conclusion.id }),
  );

  expect(response).toMatchObject(describeError(409, 'already_accepted'));
  expect(response.data).not.toHaveProperty('serverRef');
});

test('the idempotency key must equal the inspection id', async ({ inspector }) => {
  const response = await inspector.client.post('/inspections', createConclusion(inspector), {
    headers: { 'Idempotency-Key': randomUUID() },
  });

  expect(response).toMatchObject(describeError(422, 'invalid_request'));
});

test("an inspector cannot send another's conclusion", async ({ inspector, colleague }) => {
  const response = await postConclusion(colleague, createConclusion(inspector));

  expect(response).toMatchObject(describeError(422, 'invalid_request'));
});

test('a conclusion refused for missing media is accepted after the upload', async ({
  inspector,
}) => {
  const photo = createPhoto();
  const conclusion = createConclusion(inspector, { photos: [photo] });

  const refusal = await postConclusion(inspector, conclusion);
  await uploadMedia(inspector, { mediaId: photo.mediaId, inspectionId: conclusion.id });
  const retry = await postConclusion(inspector, conclusion);

  expect(refusal).toMatchObject({
    status: 422,
    data: { code: 'missing_media', missingMediaIds: [photo.mediaId] },
  });
  expect(retry.status).toBe(200);
});

test('a photo uploaded for another inspection counts as missing', async ({ inspector }) => {
  const photo = createPhoto();
  await uploadMedia(inspector, { mediaId: photo.mediaId, inspectionId: randomUUID() });

  const response = await postConclusion(
    inspector,
    createConclusion(inspector, { photos: [photo] }),
  );

  expect(response).toMatchObject(describeError(422, 'missing_media'));
});

test('a reported fault without a finding is refused by its code', async ({ inspector }) => {
  const response = await postConclusion(inspector, createConclusion(inspector, { findings: [] }));

  expect(response).toMatchObject({
    status: 422,
    data: { code: 'fault_not_covered', text: expect.stringContaining('102') },
  });
});

test('the faults of a later detachment need no finding', async ({ inspector }) => {
  const conclusion = createConclusion(inspector, { findings: [], detachmentId: 'D-2026-00001' });

  expect((await postConclusion(inspector, conclusion)).status).toBe(200);
});

const ruleViolations: Record<string, Partial<Conclusion>> = {
  measurement_required: { findings: [createFinding({ verdict: 'confirmed', measurements: [] })] },
  measurement_out_of_range: {
    findings: [createFinding({ measurements: [{ templateId: 'flange-thickness', value: 41 }] })],
  },
  photo_required: { findings: [createFinding({ verdict: 'confirmed' })] },
  evidence_required: { findings: [createFinding({ text: ' ' })] },
  description_required: {
    findings: [
      createFinding(),
      createFinding({
        isExtra: true,
        faultReportId: null,
        verdict: 'confirmed',
        photos: [createPhoto()],
      }),
    ],
  },
  new_repair_type_required: { action: 'changeRepair' },
  same_repair_type: { action: 'changeRepair', newRepairType: inspectedCar.assignedRepairType },
  unexpected_repair_type: { action: 'sorting', newRepairType: 'depot' },
};

for (const [code, overrides] of Object.entries(ruleViolations)) {
  test(`a conclusion that breaks a rule is refused with ${code}`, async ({ inspector }) => {
    const response = await postConclusion(inspector, createConclusion(inspector, overrides));

    expect(response).toMatchObject(describeError(422, code));
  });
}

test('delivery states are listed for the author only', async ({ inspector, colleague }) => {
  const conclusion = createConclusion(inspector);
  const { data: accepted } = await postConclusion(inspector, conclusion);
  const params = { ids: `${conclusion.id},${randomUUID()}` };

  const own = await inspector.client.get('/inspections', { params });
  const other = await colleague.client.get('/inspections', { params });

  expect(own.data.items).toMatchObject([
    { inspectionId: conclusion.id, serverRef: accepted.serverRef, refusalText: null },
  ]);
  expect(other.data.items).toEqual([]);
});

test("an accepted conclusion joins the car's earlier inspections", async ({ inspector }) => {
  const conclusion = createConclusion(inspector);
  await postConclusion(inspector, conclusion);

  const { data } = await inspector.client.get(`/cars/${inspectedCar.number}`);

  expect(data.earlierInspections).toContainEqual({
    inspectionId: conclusion.id,
    detachmentId: inspectedCar.detachmentId,
    inspectedAt: expect.any(String),
    transferVerdict: 'reject',
    action: 'none',
    newRepairType: null,
    findings: [{ faultCode: '102', verdict: 'rejected', isExtra: false }],
  });
});
