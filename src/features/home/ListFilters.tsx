import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { MAX_STATUS_COUNT } from '@/database/inspectionListRepository';
import type { InspectionFilter, StatusCounts } from '@/database/inspectionListRepository';
import { LIMITS } from '@/domain/limits';
import type { InspectionStatus } from '@/domain/status';
import { Chip } from '@/shared/components/Chip';
import { SearchField } from '@/shared/components/SearchField';
import { createStyles } from '@/shared/theme/createStyles';

const PERMANENT_STATUSES: InspectionStatus[] = ['draft', 'ready', 'queued', 'sent'];

interface ListFiltersProps {
  filter: InspectionFilter;
  counts: StatusCounts;
  onChange: (filter: InspectionFilter) => void;
}

export function ListFilters({ filter, counts, onChange }: ListFiltersProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const statuses: InspectionFilter['status'][] = [
    'all',
    ...(counts.failed > 0 ? ['failed' as const] : []),
    ...PERMANENT_STATUSES,
  ];

  function getLabel(status: InspectionFilter['status']): string {
    const label = t(`filters.${status}`);
    const count = status === 'all' ? 0 : counts[status];
    if (count === 0) return label;
    return count < MAX_STATUS_COUNT ? `${label} ${count}` : `${label} ${MAX_STATUS_COUNT - 1}+`;
  }

  return (
    <>
      <SearchField
        placeholder={t('search')}
        value={filter.query}
        maxLength={LIMITS.stationNameLength}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('filters.label')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {statuses.map((status) => (
          <Chip
            key={status}
            label={getLabel(status)}
            isSelected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
}));
