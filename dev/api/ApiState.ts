import type {
  Car,
  Conclusion,
  Delivery,
  FaultCode,
  ReleaseNote,
  Session,
  Station,
  User,
} from '@/shared/api/types';

import { loadSampleRecords, type Employee } from '../data/sampleRecords';

const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export interface SentSms {
  phone: string;
  code: string;
}

interface PendingCode {
  code: string;
  sentAt: number;
  wrongAttemptCount: number;
}

export interface StoredMedia {
  mediaId: string;
  authorId: string;
  inspectionId: string;
  findingId: string | null;
  kind: string;
  bytes: Uint8Array;
}

export interface StoredConclusion {
  conclusion: Conclusion;
  delivery: Delivery;
}

/** What the server keeps in its database. Tests may read and mutate all of it. */
export class ApiState {
  employees: Employee[];
  cars: Car[];
  stations: Station[];
  faultCodes: FaultCode[];
  releaseNotes: ReleaseNote[] = [
    {
      version: '1.0.0',
      items: ['Inspect cars without signal.', 'Save any conclusion as a PDF.'],
    },
  ];
  smsResendSeconds = 60;

  readonly sentSms: SentSms[] = [];
  /** By media id. */
  readonly media = new Map<string, StoredMedia>();
  /** By inspection id, oldest first. */
  readonly conclusions = new Map<string, StoredConclusion>();
  readonly pendingCodesByPhone = new Map<string, PendingCode>();
  private readonly sessionsByToken = new Map<string, Session>();
  private issuedTokenCount = 0;

  /** `getTime` is the server's clock, in epoch milliseconds. */
  constructor(readonly getTime: () => number = () => Date.now()) {
    const records = loadSampleRecords();
    this.employees = records.employees;
    this.stations = records.stations;
    this.faultCodes = records.faultCodes;
    this.cars = records.cars.map((car) => ({ ...car, earlierInspections: [] }));
  }

  /** Signs the employee with `phone` in, without an SMS code. */
  createSession(phone: string): Session {
    const employee = this.employees.find((candidate) => candidate.phone === phone);
    if (!employee) throw new Error(`No employee has the phone number ${phone}`);
    const { employeeId, displayName } = employee;
    return this.createUserSession({ id: `user-${employeeId}`, employeeId, displayName });
  }

  createUserSession(user: User): Session {
    this.issuedTokenCount += 1;
    const session = {
      accessToken: `token-${this.issuedTokenCount}`,
      issuedAt: new Date(this.getTime()).toISOString(),
      expiresAt: new Date(this.getTime() + TOKEN_LIFETIME_MS).toISOString(),
      user,
    };
    this.sessionsByToken.set(session.accessToken, session);
    return session;
  }

  /** Null when `accessToken` is unknown, revoked or expired. */
  findUser(accessToken: string): User | null {
    const session = this.sessionsByToken.get(accessToken);
    return session && Date.parse(session.expiresAt) > this.getTime() ? session.user : null;
  }

  revokeTokens(): void {
    this.sessionsByToken.clear();
  }
}
