import { isExtraFault } from '@/domain/finding';
import type { Finding } from '@/domain/finding';

import type { PillAppearance } from './Pill';

export const statusAppearances = {
  draft: { tone: 'grey', icon: 'pencil' },
  ready: { tone: 'blue', icon: 'check' },
  queued: { tone: 'amber', icon: 'clock-outline' },
  sent: { tone: 'green', icon: 'check-all' },
  failed: { tone: 'red', icon: 'alert-circle' },
} satisfies Record<string, PillAppearance>;

/** A rejected fault is green because it means that the part is sound. */
export const verdictAppearances = {
  pending: { tone: 'grey', icon: 'timer-sand' },
  confirmed: { tone: 'amber', icon: 'check' },
  rejected: { tone: 'green', icon: 'close' },
  extra: { tone: 'blue', icon: 'plus' },
} satisfies Record<string, PillAppearance>;

export type DisplayedVerdict = keyof typeof verdictAppearances;

/** An extra fault is pending until it is saved. */
export function getDisplayedVerdict(finding: Finding): DisplayedVerdict {
  return isExtraFault(finding) && finding.verdict !== 'pending' ? 'extra' : finding.verdict;
}
