import type { SendDetails } from '@/domain/conclusion';
import type { Inspection } from '@/domain/inspection';

import type { ApiRequest, ApiResponse } from '../api/http';
import type { InMemoryApi } from '../api/InMemoryApi';
import { buildInspection, completeInspection, SAMPLE_FIX, SAMPLE_TIME } from './sampleData';
import { storeInspection } from './testServices';
import type { SignedInApp, TestApp } from './testServices';

export const OTHER_PHONE = '+79005550124';

export const SEND_DETAILS: SendDetails = {
  conclusionFix: SAMPLE_FIX,
  concludedAt: SAMPLE_TIME,
  acknowledgedContradictions: [],
};

export const SERVICE_UNAVAILABLE: ApiResponse = {
  status: 503,
  body: { code: 'service_unavailable', text: 'The service is unavailable.' },
};

export const CAPTIVE_PORTAL_PAGE: ApiResponse = {
  status: 200,
  body: '<html>Sign in to Wi-Fi</html>',
};

/** Stores a ready inspection of the signed-in user, with its files. */
export async function storeReadyInspection(app: SignedInApp, photoCount = 1): Promise<Inspection> {
  const inspection = completeInspection(buildInspection(undefined, app.user.id), photoCount);
  await storeInspection(app, inspection);
  return inspection;
}

export async function readInspection({ services }: TestApp, id: string): Promise<Inspection> {
  const inspection = await services.repositories.inspections.findInspection(id);
  if (!inspection) throw new Error(`No inspection has id ${id}`);
  return inspection;
}

/** `route` is a method and a path, such as `POST /media`. */
export function isRoute({ method, path }: ApiRequest, route: string): boolean {
  return `${method} ${path}` === route;
}

export function listRequests(api: InMemoryApi, route: string): ApiRequest[] {
  return api.requests.filter((request) => isRoute(request, route));
}

export function getMediaId({ body }: ApiRequest): string | null {
  return body instanceof FormData ? (body.get('mediaId') as string) : null;
}

/** Answers the next `count` requests to `route` with `interception`. Returns a function that ends it. */
export function interceptRoute(
  api: InMemoryApi,
  route: string,
  interception: ApiResponse | 'dropRequest' | 'dropResponse' | 'hang',
  count = Infinity,
): () => void {
  let remainingCount = count;
  return api.interceptRequests((request) =>
    isRoute(request, route) && remainingCount-- > 0 ? interception : undefined,
  );
}

export async function signIn({ api, services }: TestApp, phone: string): Promise<void> {
  await services.session.getState().storeSession({ ...api.createSession(phone), phone });
}
