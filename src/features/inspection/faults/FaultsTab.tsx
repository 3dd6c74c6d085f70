import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isExtraFault } from '@/domain/finding';
import type { Finding } from '@/domain/finding';
import type { Inspection } from '@/domain/inspection';
import { PhotoSection } from '@/features/camera/PhotoSection';
import { CorrectionNotice } from '@/features/sending/CorrectionNotice';
import { SendTimeline } from '@/features/sending/SendTimeline';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { useInspection } from '@/shared/hooks/useInspection';
import { createStyles } from '@/shared/theme/createStyles';

import { useTabScrollProps } from '../collapsingHeader';
import { CarChangesSheet } from '../refresh/CarChangesSheet';
import { useRefreshCar } from '../refresh/useRefreshCar';
import type { TabProps } from '../tabProps';
import { CachedRecordBanner } from './CachedRecordBanner';
import { DecisionSummaryCard } from './DecisionSummaryCard';
import { DraftActions } from './DraftActions';
import { ExtraFaultsHeader } from './ExtraFaultsHeader';
import { FaultRow } from './FaultRow';

type FaultListItem = Finding | 'extraFaultsHeader';

export function FaultsTab({ inspectionId, isReadOnly }: TabProps): ReactElement | null {
  const inspection = useInspection(inspectionId).data;
  return inspection ? <FaultList inspection={inspection} isReadOnly={isReadOnly} /> : null;
}

interface FaultListProps {
  inspection: Inspection;
  isReadOnly: boolean;
}

function FaultList({ inspection, isReadOnly }: FaultListProps): ReactElement {
  const { t } = useTranslation('inspection');
  const styles = useStyles();
  const navigation = useNavigation();
  const scrollProps = useTabScrollProps();
  const { id: inspectionId, car, findings, correctedInspectionId } = inspection;
  const { startRefresh, isRefreshing, changes, dismissChanges } = useRefreshCar(
    inspectionId,
    car.number,
  );
  const refreshProps = { inspection, isRefreshing, onRefresh: startRefresh };
  const reportedFindings = findings.filter((finding) => !isExtraFault(finding));
  const items: FaultListItem[] = [
    ...reportedFindings,
    'extraFaultsHeader',
    ...findings.filter(isExtraFault),
  ];

  function openFinding(findingId: string): void {
    navigation.navigate('Finding', { inspectionId, findingId });
  }

  function renderItem(item: FaultListItem): ReactElement {
    if (item === 'extraFaultsHeader') {
      return (
        <ExtraFaultsHeader inspection={inspection} isReadOnly={isReadOnly} onAdded={openFinding} />
      );
    }
    return <FaultRow car={car} finding={item} onPress={() => openFinding(item.id)} />;
  }

  const header = (
    <View style={styles.header}>
      {isRefreshing && inspection.status === 'failed' && (
        <Banner tone="blue" icon="sync" title={t('refresh.running')} />
      )}
      <SendTimeline inspectionId={inspectionId} onRefreshCar={startRefresh} />
      {inspection.concludedAt !== null && <DecisionSummaryCard inspection={inspection} />}
      {!isReadOnly && correctedInspectionId !== null && (
        <CorrectionNotice refusedId={correctedInspectionId} />
      )}
      {!isReadOnly && <CachedRecordBanner {...refreshProps} />}
      {reportedFindings.length > 0 ? (
        <SectionHeader title={t('faults.reported')} />
      ) : (
        <Card padding="rows" style={styles.emptyCard}>
          <EmptyState
            isCompact
            icon="clipboard-check-outline"
            title={t('faults.none.title')}
            message={t('faults.none.message')}
          />
        </Card>
      )}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <PhotoSection inspectionId={inspectionId} findingId={null} />
      {!isReadOnly && <DraftActions {...refreshProps} />}
    </View>
  );

  return (
    <>
      <FlashList
        {...scrollProps}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => (typeof item === 'string' ? item : 'finding')}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <CarChangesSheet changes={changes} onClose={dismissChanges} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: 6 },
  emptyCard: { marginVertical: spacing.xs },
  item: { paddingBottom: 10 },
  footer: { gap: spacing.md, paddingTop: 2 },
}));
