import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const DUE_SOON_DAY_COUNT = 90;

export interface RepairDue {
  state: 'overdue' | 'dueToday' | 'dueSoon' | 'dueLater';
  /** Calendar days between today and the due date; never negative. */
  dayCount: number;
}

/** `dueDate` (`YYYY-MM-DD`) has no time zone, so it is compared with the local day of `now`. */
export function getRepairDue(dueDate: string, now: number): RepairDue {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), now);
  if (dayCount < 0) return { state: 'overdue', dayCount: -dayCount };
  if (dayCount === 0) return { state: 'dueToday', dayCount };
  return { state: dayCount <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'dueLater', dayCount };
}
