import type { Conclusion } from '@/shared/api/types';

import { loadSampleRecords, type SampleRecords } from '../data/sampleRecords';
import { FailureRules } from './FailureRules';

export interface ReceivedSms {
  phone: string;
  text: string;
}

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
}

/** Each photo and voice note also has the `url` and `sha256` that the server adds. */
export type ReceivedConclusion = Conclusion & {
  serverRef: string;
  receivedAt: string;
  inspector: { employeeId: string; displayName: string };
  accountingReference: string;
};

/** The records that the stand-in serves, and everything it has received, oldest first. */
export class CompanyState {
  readonly records: SampleRecords = loadSampleRecords();
  readonly sms: ReceivedSms[] = [];
  readonly mail: ReceivedMail[] = [];
  readonly conclusionsByIdempotencyKey = new Map<string, ReceivedConclusion>();
  readonly failures = new FailureRules();
}
