import type { LocationAccess, LocationGateway, Position } from '@/device/location/LocationGateway';
import type { Unsubscribe } from '@/device/types';

import type { FakeLifecycleGateway } from './FakeLifecycleGateway';
import { type FakePosition, TAIGA_DEPOT } from './positions';

export interface LocationState {
  access: LocationAccess;
  /** The access that results from the permission prompt. */
  promptAnswer: LocationAccess;
  /** True as on Android, false as on iOS. */
  canOpenServicesSwitch: boolean;
  /** The access with which the user returns from the switch. */
  servicesSwitchAnswer: LocationAccess;
  /** Null means no signal. */
  position: FakePosition | null;
  /** The first reading of every watch, from the system's cache. */
  cachedPosition: Position | null;
}

interface Watch {
  listener: (position: Position) => void;
  timer: ReturnType<typeof setInterval>;
}

const READING_INTERVAL_MS = 2000;
const APPROXIMATE_ACCURACY_METERS = 2000;

/** A watch gets a reading at once and then every 2 s, except in the background. */
export class FakeLocationGateway implements LocationGateway {
  promptCount = 0;
  private readonly watches = new Set<Watch>();

  constructor(
    private readonly state: LocationState,
    private readonly lifecycle: FakeLifecycleGateway,
  ) {}

  get watchCount(): number {
    return this.watches.size;
  }

  getAccess(): Promise<LocationAccess> {
    return Promise.resolve(this.state.access);
  }

  requestAccess(): Promise<LocationAccess> {
    this.promptCount += 1;
    if (this.state.access === 'undetermined') this.state.access = this.state.promptAnswer;
    return this.getAccess();
  }

  get canOpenServicesSwitch(): boolean {
    return this.state.canOpenServicesSwitch;
  }

  openServicesSwitch(): Promise<void> {
    this.state.access = this.state.servicesSwitchAnswer;
    return Promise.resolve();
  }

  watchPosition(listener: (position: Position) => void): Unsubscribe {
    if (!this.hasAccess())
      throw new Error(`Cannot watch position with access=${this.state.access}`);
    const watch: Watch = {
      listener,
      timer: setInterval(() => this.deliver(watch, this.createReading()), READING_INTERVAL_MS),
    };
    this.watches.add(watch);
    void Promise.resolve().then(() =>
      this.deliver(watch, this.state.cachedPosition ?? this.createReading()),
    );
    return () => this.stopWatch(watch);
  }

  /** Changes the access as the system settings do: the app is not notified. */
  setAccess(access: LocationAccess): void {
    this.state.access = access;
  }

  setPromptAnswer(promptAnswer: LocationAccess): void {
    this.state.promptAnswer = promptAnswer;
  }

  /** Sets the position (omitted fields are Taiga depot's) and emits it. Null means no signal. */
  setPosition(position: Partial<FakePosition> | null): void {
    this.state.position = position && { ...TAIGA_DEPOT, ...position };
    for (const watch of [...this.watches]) this.deliver(watch, this.createReading());
  }

  /** Makes the first reading of each later watch a cached one, now `ageMs` old. */
  setCachedPosition(ageMs: number, position: Partial<FakePosition> = {}): void {
    this.state.cachedPosition = { ...TAIGA_DEPOT, ...position, timestamp: Date.now() - ageMs };
  }

  /** Emits one reading and leaves the periodic readings unchanged. */
  emitPosition(overrides: Partial<Position> = {}): void {
    const reading = {
      ...(this.state.position ?? TAIGA_DEPOT),
      timestamp: Date.now(),
      ...overrides,
    };
    for (const watch of [...this.watches]) this.deliver(watch, reading);
  }

  /** Stops every watch, as the end of the process does. */
  terminate(): void {
    for (const watch of [...this.watches]) this.stopWatch(watch);
  }

  private hasAccess(): boolean {
    return this.state.access === 'granted' || this.state.access === 'approximate';
  }

  private createReading(): Position | null {
    const { access, position } = this.state;
    if (!position) return null;
    const reading = { ...position, timestamp: Date.now() };
    return access === 'approximate'
      ? { ...reading, accuracyMeters: APPROXIMATE_ACCURACY_METERS }
      : reading;
  }

  private deliver(watch: Watch, reading: Position | null): void {
    const isReceiving = this.hasAccess() && this.lifecycle.visibility === 'foreground';
    if (reading && isReceiving && this.watches.has(watch)) watch.listener({ ...reading });
  }

  private stopWatch(watch: Watch): void {
    clearInterval(watch.timer);
    this.watches.delete(watch);
  }
}
