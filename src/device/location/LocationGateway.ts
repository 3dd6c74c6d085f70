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
  /** False on iOS, which lets an app neither turn location services on nor open their switch. */
  readonly canOpenServicesSwitch: boolean;
  /** Resolves when the user returns, whether or not the services are then on. */
  openServicesSwitch(): Promise<void>;
  /** Throws when the watch cannot start, such as with location services off. */
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}
