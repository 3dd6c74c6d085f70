import type { Unsubscribe } from '../types';

export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'servicesOff' | 'granted';

/** An unvalidated reading of the receiver. The first one of a watch can come from the system's cache. */
export interface Position {
  lat: number;
  lon: number;
  accuracyMeters: number | null;
  /** Epoch milliseconds by the receiver's clock, which can differ from the phone's. */
  timestamp: number;
  isMocked: boolean;
}

export interface LocationGateway {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Resolves to false where the platform has no prompt for this, or the user declines it. */
  enableServices(): Promise<boolean>;
  /** Throws when the watch cannot start, such as with location services off. */
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}
