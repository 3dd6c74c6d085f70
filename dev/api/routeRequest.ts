import type { ApiState } from './ApiState';
import { HttpError, type ApiRequest, type ApiResponse } from './http';
import { authenticateRequest, requestSms, verifySms } from './routes/auth';
import type { SmsRequest, SmsVerification } from './routes/auth';
import { getCar, getCatalog, getReleaseNote, listCars } from './routes/catalog';
import { acceptConclusion, listDeliveries } from './routes/inspections';
import { downloadMedia, uploadMedia } from './routes/media';

const PATH_WITH_ID = /^(\/(?:cars|media)\/)(.+)$/;

function createOkResponse(body: unknown): ApiResponse {
  return { status: 200, body };
}

async function callRoute(state: ApiState, request: ApiRequest): Promise<ApiResponse> {
  const { method, path, query, body } = request;
  const id = PATH_WITH_ID.exec(path)?.[2] ?? '';
  const route = `${method} ${path.replace(PATH_WITH_ID, '$1:id')}`;

  switch (route) {
    case 'GET /health':
    case 'HEAD /health':
    case 'GET /health/ready':
      return { status: 204 };
    case 'POST /auth/sms/request':
      return createOkResponse(requestSms(state, body as SmsRequest));
    case 'POST /auth/sms/verify':
      return createOkResponse(verifySms(state, body as SmsVerification));
  }

  const user = authenticateRequest(state, request);
  switch (route) {
    case 'POST /auth/refresh':
      return createOkResponse(state.createUserSession(user));
    case 'GET /cars':
      return createOkResponse(listCars(state, query));
    case 'GET /cars/:id':
      return createOkResponse(getCar(state, id));
    case 'GET /stations':
      return getCatalog(state.stations, request);
    case 'GET /fault-catalog':
      return getCatalog(state.faultCodes, request);
    case 'GET /release-notes':
      return createOkResponse(getReleaseNote(state, query));
    case 'POST /media':
      return createOkResponse(await uploadMedia(state, user, body as FormData));
    case 'GET /media/:id':
      return createOkResponse(downloadMedia(state, user, id));
    case 'POST /inspections':
      return createOkResponse(acceptConclusion(state, user, request));
    case 'GET /inspections':
      return createOkResponse(listDeliveries(state, user, query));
    default:
      throw new HttpError(404, { code: 'not_found', text: 'The address does not exist.' });
  }
}

export async function routeRequest(state: ApiState, request: ApiRequest): Promise<ApiResponse> {
  try {
    return await callRoute(state, request);
  } catch (error) {
    if (error instanceof HttpError) return error.response;
    throw error;
  }
}
