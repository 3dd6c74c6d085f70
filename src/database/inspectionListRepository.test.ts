import { openRepositories } from '@dev/testing/openRepositories';
import { buildInspection } from '@dev/testing/sampleData';

import { MAX_STATUS_COUNT, PAGE_SIZE } from './inspectionListRepository';

const { userId } = buildInspection();
const ALL = { status: 'all', query: '' };

/** Each inspection is updated a minute after the one before it, and its id is its index. */
async function openListWith(overrides) {
  const { inspections, inspectionList } = await openRepositories();
  for (const [index, override] of overrides.entries()) {
    const updatedAt = new Date(index * 60_000).toISOString();
    await inspections.addInspection({
      ...buildInspection(),
      id: String(index),
      updatedAt,
      ...override,
    });
  }
  return inspectionList;
}

async function listIds(list, filter, pageIndex = 0) {
  return (await list.listInspections(userId, { ...ALL, ...filter }, pageIndex)).map(({ id }) => id);
}

test('lists failed inspections first, then the most recently updated', async () => {
  const list = await openListWith([{ status: 'failed' }, { status: 'sent' }, { status: 'draft' }]);

  expect(await listIds(list)).toEqual(['0', '2', '1']);
});

test("leaves out another user's inspections", async () => {
  const list = await openListWith([{ userId: 'another user' }, {}]);

  expect(await listIds(list)).toEqual(['1']);
});

test('the second page continues the first', async () => {
  const list = await openListWith(Array(PAGE_SIZE + 2).fill({}));

  expect(await listIds(list, ALL, 1)).toEqual(['1', '0']);
});

test.each([
  ['ОРЕЛ', ['0']],
  ['5373 6211', ['1', '0']],
  ['%', []],
  ["'", []],
])('searches for %j', async (query, expectedIds) => {
  const list = await openListWith([{ stationName: 'Орёл' }, {}]);

  expect(await listIds(list, { query })).toEqual(expectedIds);
});

test('counts each status up to the limit', async () => {
  const list = await openListWith([
    {},
    { userId: 'another user' },
    ...Array(MAX_STATUS_COUNT + 1).fill({ status: 'sent' }),
  ]);

  expect(await list.countByStatus(userId)).toEqual({
    draft: 1,
    ready: 0,
    queued: 0,
    failed: 0,
    sent: MAX_STATUS_COUNT,
  });
});
