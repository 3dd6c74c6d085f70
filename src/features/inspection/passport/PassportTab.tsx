import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRepairDue } from '@/domain/repairDue';
import { useServices } from '@/services/ServicesContext';
import type { Car } from '@/shared/api/types';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { InfoRow } from '@/shared/components/InfoRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';

import { useTabScrollProps } from '../collapsingHeader';
import { EarlierInspectionCard } from './EarlierInspectionCard';

const DUE_TONES = {
  overdue: 'red',
  dueToday: 'amber',
  dueSoon: 'amber',
  dueLater: 'default',
} as const;

export function PassportTab({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  const scrollProps = useTabScrollProps();
  const { clock } = useServices().device;
  const due = car.nextRepairDue === null ? null : getRepairDue(car.nextRepairDue, clock.getTime());

  function formatRepairDate(isoDate: string | null): string {
    return isoDate === null ? t('passport.noDate') : format.formatCalendarDate(isoDate);
  }

  return (
    <ScrollContent {...scrollProps}>
      {due && due.state !== 'dueLater' && (
        <Banner
          tone={DUE_TONES[due.state]}
          icon="calendar-clock"
          title={t(`passport.${due.state}`, { count: due.dayCount })}
        />
      )}
      <SectionHeader title={t('passport.car')} />
      <Card>
        <InfoRow label={t('passport.buildYear')} value={String(car.buildYear)} />
        <InfoRow hasDivider label={t('passport.owner')} value={car.owner} />
        <InfoRow hasDivider label={t('passport.type')} value={format.formatCarType(car.type)} />
        <InfoRow
          hasDivider
          label={t('passport.tare')}
          value={t('passport.tareValue', { value: format.formatDecimal(car.tareTons) })}
        />
      </Card>
      <SectionHeader title={t('passport.repairs')} />
      <Card>
        <InfoRow
          label={t('passport.lastDepotRepair')}
          value={formatRepairDate(car.lastDepotRepair)}
        />
        <InfoRow
          hasDivider
          label={t('passport.lastCapitalRepair')}
          value={formatRepairDate(car.lastCapitalRepair)}
        />
        <InfoRow
          hasDivider
          label={t('passport.nextRepairDue')}
          value={formatRepairDate(car.nextRepairDue)}
          tone={due ? DUE_TONES[due.state] : 'default'}
        />
      </Card>
      <SectionHeader title={t('passport.detachment')} />
      <Card>
        <InfoRow label={t('passport.detachedAt')} value={format.formatDateTime(car.detachedAt)} />
        <InfoRow hasDivider label={t('passport.detachmentStation')} value={car.stationName} />
        <InfoRow
          hasDivider
          label={t('passport.assignedRepairType')}
          value={t(`common:repairTypes.${car.assignedRepairType}`)}
        />
      </Card>
      <SectionHeader title={t('passport.earlier')} />
      {car.earlierInspections.map((earlier) => (
        <EarlierInspectionCard
          key={earlier.inspectionId}
          inspection={earlier}
          isSameDetachment={earlier.detachmentId === car.detachmentId}
        />
      ))}
      {car.earlierInspections.length === 0 && (
        <Card>
          <Text tone="secondary">{t('passport.noEarlier')}</Text>
        </Card>
      )}
    </ScrollContent>
  );
}
