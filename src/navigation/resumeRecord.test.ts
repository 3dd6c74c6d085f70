import { openRepositories } from '@dev/testing/openRepositories';
import { buildInspection } from '@dev/testing/sampleData';

import { loadResumeState, storeResumeRecord } from './resumeRecord';

const inspection = buildInspection();
const home = { name: 'Home' };
const overview = { name: 'Overview', params: { inspectionId: inspection.id } };
const finding = {
  name: 'Finding',
  params: { ...overview.params, findingId: inspection.findings[0].id },
};

async function storeAndLoadRoutes(routes, loadingUserId = inspection.userId) {
  const repositories = await openRepositories();
  await repositories.inspections.addInspection(inspection);
  await storeResumeRecord(repositories, inspection.userId, { routes });
  return (await loadResumeState(repositories, loadingUserId)).routes;
}

test('the camera resumes at the finding that opened it', async () => {
  const camera = { ...finding, name: 'Camera' };

  expect(await storeAndLoadRoutes([home, overview, finding, camera])).toEqual([
    home,
    overview,
    finding,
  ]);
});

test('the overview resumes at its open tab', async () => {
  const state = { index: 1, routes: [{ name: 'Faults' }, { name: 'Equipment' }] };

  const routes = await storeAndLoadRoutes([home, { ...overview, state }]);

  expect(routes[1].params.screen).toBe('Equipment');
});

test('a deleted finding resumes at the overview', async () => {
  const deleted = { ...finding, params: { ...finding.params, findingId: 'deleted' } };

  expect(await storeAndLoadRoutes([home, overview, deleted])).toEqual([home, overview]);
});

test('another user starts at Home', async () => {
  expect(await storeAndLoadRoutes([home, overview], 'another user')).toEqual([home]);
});
