import type { Finding } from './finding';
import { getNormState } from './measurement';
import { parsePlausibleReading } from './readingText';

export type VerdictHint = 'confirmedWithinNorm' | 'rejectedOutOfNorm';

/** How the draft verdict contradicts the plausible readings that have a norm, or null. */
export function getVerdictHint({
  templates,
  readings,
  draftVerdict,
}: Pick<Finding, 'templates' | 'readings' | 'draftVerdict'>): VerdictHint | null {
  const normStates = templates.map((template) => {
    const value = parsePlausibleReading(template, readings[template.id] ?? '');
    return value === null ? null : getNormState(template, value);
  });
  if (normStates.includes('outside'))
    return draftVerdict === 'rejected' ? 'rejectedOutOfNorm' : null;
  return normStates.includes('within') && draftVerdict === 'confirmed'
    ? 'confirmedWithinNorm'
    : null;
}
