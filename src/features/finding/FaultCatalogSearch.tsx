import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '@/domain/searchText';
import type { FaultCode } from '@/shared/api/types';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { FaultCodeBadge } from '@/shared/components/FaultCodeBadge';
import { ListRow } from '@/shared/components/ListRow';
import { LoadingState } from '@/shared/components/LoadingState';
import { SearchField } from '@/shared/components/SearchField';
import { SheetList } from '@/shared/components/SheetList';
import { useFaultCodes } from '@/shared/hooks/useCatalogs';

interface FaultCatalogSearchProps {
  /** Marked in the list, and still offered: one code can apply to two parts. */
  listedCodes: string[];
  onPick: (fault: FaultCode) => void;
}

export function FaultCatalogSearch({ listedCodes, onPick }: FaultCatalogSearchProps): ReactElement {
  const { t } = useTranslation('finding');
  const [query, setQuery] = useState('');
  const { data: faults, isError, refetch } = useFaultCodes();
  const entries = useMemo(
    () =>
      faults?.map((fault) => ({
        fault,
        searchText: normalizeSearchText(`${fault.code} ${fault.title}`),
      })),
    [faults],
  );

  if (isError) return <ErrorState isCompact onRetry={() => void refetch()} />;
  if (!entries) return <LoadingState />;
  if (entries.length === 0) {
    return (
      <EmptyState
        isCompact
        tone="amber"
        icon="cloud-download-outline"
        title={t('catalog.empty.title')}
        message={t('catalog.empty.message')}
      />
    );
  }

  const terms = splitSearchTerms(query);
  return (
    <SheetList
      items={entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms))}
      getKey={({ fault }) => fault.code}
      header={
        <SearchField placeholder={t('catalog.search')} value={query} onChangeText={setQuery} />
      }
      renderItem={({ fault }) => (
        <ListRow
          left={<FaultCodeBadge code={fault.code} verdict="extra" />}
          title={fault.title}
          description={listedCodes.includes(fault.code) ? t('catalog.alreadyListed') : undefined}
          onPress={() => onPick(fault)}
        />
      )}
      emptyState={
        <EmptyState
          isCompact
          tone="grey"
          icon="magnify"
          title={t('catalog.noMatches.title')}
          message={t('catalog.noMatches.message')}
        />
      }
    />
  );
}
