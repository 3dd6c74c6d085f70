import type { AxiosInstance } from 'axios';

import { ApiError } from './ApiError';
import { readBody } from './createHttpClient';
import type { ReleaseNote } from './types';

/** Resolves to an empty list when the server has no notes for `version`. */
export async function fetchReleaseNoteItems(
  http: AxiosInstance,
  version: string,
  language: string,
): Promise<string[]> {
  try {
    const response = await http.get<ReleaseNote>('/release-notes', {
      params: { version },
      headers: { 'Accept-Language': language },
    });
    return readBody(response, 'items').items;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return [];
    throw error;
  }
}
