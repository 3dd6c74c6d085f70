import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isEquipmentChanged } from '@/domain/equipment';
import { EmptyState } from '@/shared/components/EmptyState';
import { Pill } from '@/shared/components/Pill';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { useInspection } from '@/shared/hooks/useInspection';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';

import { useTabScrollProps } from '../collapsingHeader';
import type { TabProps } from '../tabProps';
import { EquipmentCard } from './EquipmentCard';

/** Rows hold text inputs, so the list is not recycled: each row keeps its own state and focus. */
export function EquipmentTab({ inspectionId, isReadOnly }: TabProps): ReactElement | null {
  const { t } = useTranslation('inspection');
  const { contentContainerStyle, ...scrollProps } = useTabScrollProps();
  const isShortScreen = useIsShortScreen();
  const itemIds = useInspection(inspectionId, ({ equipment }) =>
    equipment.map(({ recorded }) => recorded.id),
  ).data;
  if (!itemIds) return null;

  return (
    <ScrollContent {...scrollProps} contentContainerStyle={[contentContainerStyle, { gap: 10 }]}>
      {itemIds.length === 0 ? (
        <EmptyState
          isCompact={isShortScreen}
          tone="grey"
          icon="format-list-checks"
          title={t('equipment.empty.title')}
          message={t('equipment.empty.message')}
        />
      ) : (
        <SectionHeader
          title={t('equipment.itemCount', { count: itemIds.length })}
          right={<ChangedCountPill inspectionId={inspectionId} />}
        />
      )}
      {itemIds.map((itemId) => (
        <EquipmentCard
          key={itemId}
          inspectionId={inspectionId}
          itemId={itemId}
          isReadOnly={isReadOnly}
        />
      ))}
    </ScrollContent>
  );
}

function ChangedCountPill({ inspectionId }: { inspectionId: string }): ReactElement | null {
  const { t } = useTranslation('inspection');
  const changedCount = useInspection(
    inspectionId,
    ({ equipment }) => equipment.filter(isEquipmentChanged).length,
  ).data;
  if (!changedCount) return null;
  return (
    <Pill
      tone="amber"
      icon="pencil"
      label={t('equipment.changedCount', { changedCount })}
      // The pill is 2 pt taller than the header, and must not move the rows when it appears.
      style={{ marginVertical: -1 }}
    />
  );
}
