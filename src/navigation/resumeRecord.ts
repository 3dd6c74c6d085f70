import type { InitialState } from '@react-navigation/native';
import { z } from 'zod/v3';

import type { Repositories } from '@/services/createRepositories';

/** The camera and the photo viewer resume at the screen that opened them. */
const routeSchema = z.object({
  name: z.enum(['Overview', 'Finding', 'Decision', 'Report']),
  params: z.object({
    inspectionId: z.string(),
    findingId: z.string().optional(),
    screen: z.enum(['Faults', 'Passport', 'Equipment']).optional(),
  }),
});

type ResumeRoute = z.infer<typeof routeSchema>;

function getRecordKey(userId: string): string {
  return `resume:${userId}`;
}

function listResumeRoutes(state: InitialState): ResumeRoute[] {
  return state.routes.flatMap(({ name, params, state: tabState }) => {
    const screen = tabState?.routes[tabState.index ?? 0]?.name;
    const route = { name, params: screen ? { ...params, screen } : params };
    return routeSchema.safeParse(route).data ?? [];
  });
}

export function storeResumeRecord(
  { keyValues }: Repositories,
  userId: string,
  state: InitialState,
): Promise<void> {
  return keyValues.setValue(getRecordKey(userId), listResumeRoutes(state));
}

export function clearResumeRecord({ keyValues }: Repositories, userId: string): Promise<void> {
  return keyValues.deleteValue(getRecordKey(userId));
}

/** Home, then the user's last open inspection screens whose inspection and finding still exist. */
export async function loadResumeState(
  { keyValues, inspections }: Repositories,
  userId: string,
): Promise<InitialState> {
  const storedRoutes = (await keyValues.getValue(getRecordKey(userId), z.array(routeSchema))) ?? [];
  const routes: ResumeRoute[] = [];
  for (const route of storedRoutes) {
    const { inspectionId, findingId } = route.params;
    const inspection = await inspections.findInspection(inspectionId);
    if (!inspection || (findingId && !inspection.findings.some(({ id }) => id === findingId)))
      break;
    routes.push(route);
  }
  return { index: routes.length, routes: [{ name: 'Home' }, ...routes] };
}
