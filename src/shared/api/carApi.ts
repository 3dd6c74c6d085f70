import type { AxiosInstance } from 'axios';

import { readBody } from './createHttpClient';
import type { Car } from './types';

export async function fetchCar(http: AxiosInstance, number: string): Promise<Car> {
  return readBody(await http.get<Car>(`/cars/${number}`), 'detachmentId');
}
