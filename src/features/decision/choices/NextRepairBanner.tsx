import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRepairDue } from '@/domain/repairDue';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';
import { useFormat } from '@/shared/hooks/useFormat';

export function NextRepairBanner({ dueDate }: { dueDate: string | null }): ReactElement {
  const { t } = useTranslation(['decision', 'inspection']);
  const format = useFormat();
  const { clock } = useServices().device;
  if (dueDate === null) {
    return <Banner tone="grey" icon="calendar-clock" title={t('repairType.noNextDue')} />;
  }
  const { state, dayCount } = getRepairDue(dueDate, clock.getTime());
  return (
    <Banner
      tone={state === 'overdue' ? 'amber' : 'blue'}
      icon="calendar-clock"
      title={t('repairType.nextDue', { date: format.formatCalendarDate(dueDate) })}
      message={
        state === 'dueLater' ? undefined : t(`inspection:passport.${state}`, { count: dayCount })
      }
    />
  );
}
