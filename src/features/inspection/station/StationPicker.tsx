import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import { normalizeSearchText } from '@/domain/searchText';
import { createStationSearch } from '@/domain/stationSearch';
import type { StationMatch } from '@/domain/stationSearch';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { ListRow } from '@/shared/components/ListRow';
import { LoadingState } from '@/shared/components/LoadingState';
import { SearchField } from '@/shared/components/SearchField';
import { SheetList } from '@/shared/components/SheetList';
import { Text } from '@/shared/components/Text';
import { useStations } from '@/shared/hooks/useCatalogs';
import { useFormat } from '@/shared/hooks/useFormat';

import type { StationField } from './stationField';

const KIND_ICONS = { station: 'train', depot: 'warehouse' } as const;

interface StationPickerProps {
  field: StationField;
  /** `code` is null for free text. */
  onPick: (name: string, code: string | null) => void;
}

/** Distances are measured from the start of the inspection, wherever the phone is now. */
export function StationPicker({ field, onPick }: StationPickerProps): ReactElement {
  const { t } = useTranslation('inspection');
  const format = useFormat();
  const stations = useStations();
  const [query, setQuery] = useState(field.stationCode === null ? field.stationName : '');
  const searchStations = useMemo(
    () => createStationSearch(stations.data ?? [], field.startFix),
    [stations.data, field.startFix],
  );
  const matches = searchStations(query);
  const typedName = query.trim().replace(/\s+/g, ' ');
  const exactMatch = matches.find(
    ({ station }) => normalizeSearchText(station.name) === normalizeSearchText(query),
  );

  function renderMatch({ station, distanceMeters }: StationMatch): ReactElement {
    const isSelected = station.code === field.stationCode;
    const details = [t(`station.kinds.${station.kind}`), station.code];
    return (
      <ListRow
        title={station.name}
        description={(isSelected ? [...details, t('station.selected')] : details).join(' · ')}
        icon={isSelected ? 'check' : KIND_ICONS[station.kind]}
        iconTone={isSelected ? 'green' : 'grey'}
        right={<Text tone="secondary">{format.formatDistance(distanceMeters)}</Text>}
        onPress={() => onPick(station.name, station.code)}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (stations.isPending) return <LoadingState />;
    if (stations.isError) return <ErrorState isCompact onRetry={() => void stations.refetch()} />;
    if (stations.data.length > 0) {
      return <EmptyState isCompact tone="grey" icon="magnify" message={t('station.noMatch')} />;
    }
    return (
      <EmptyState
        isCompact
        tone="grey"
        icon="cloud-download-outline"
        title={t('station.noCatalog.title')}
        message={t('station.noCatalog.message')}
      />
    );
  }

  return (
    <SheetList
      items={matches}
      getKey={({ station }) => station.code}
      renderItem={renderMatch}
      header={
        <SearchField
          placeholder={t('station.search')}
          value={query}
          onChangeText={setQuery}
          maxLength={LIMITS.stationNameLength}
        />
      }
      firstRow={
        typedName === '' || exactMatch ? null : (
          <ListRow
            title={t('station.useText', { name: typedName })}
            description={t('station.useTextHint')}
            icon="pencil-outline"
            iconTone="blue"
            onPress={() => onPick(typedName, null)}
          />
        )
      }
      emptyState={renderEmptyState()}
    />
  );
}
