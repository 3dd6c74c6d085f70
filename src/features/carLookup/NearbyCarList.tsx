import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CAR_NUMBER_LENGTH } from '@/domain/carNumber';
import { Banner } from '@/shared/components/Banner';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Spinner } from '@/shared/components/Spinner';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

import { NearbyCarRow } from './NearbyCarRow';
import { useNearbyCars } from './useNearbyCars';

interface NearbyCarListProps {
  /** The list keeps the cars whose number contains these digits. */
  digits: string;
  onPick: (carNumber: string) => void;
}

export function NearbyCarList({ digits, onPick }: NearbyCarListProps): ReactElement {
  const { t } = useTranslation(['carLookup', 'common']);
  const styles = useStyles();
  const { cars, isPending, isError, refetch } = useNearbyCars();

  function renderEmptyState(): ReactElement {
    if (isPending) return <Spinner />;
    if (isError) {
      const action = { label: t('common:buttons.tryAgain'), onPress: refetch };
      return <Banner tone="red" title={t('common:errors.loadFailed.title')} action={action} />;
    }
    const incompleteReason = cars.length === 0 ? 'empty' : 'noMatch';
    return (
      <Text tone="secondary" style={styles.emptyText}>
        {t(`nearby.${digits.length === CAR_NUMBER_LENGTH ? 'notSaved' : incompleteReason}`)}
      </Text>
    );
  }

  return (
    <FlashList
      data={cars.filter(({ number }) => number.includes(digits))}
      keyExtractor={({ number }) => number}
      renderItem={({ item }) => <NearbyCarRow car={item} onPress={() => onPick(item.number)} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionHeader title={t('nearby.title')} />
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  emptyText: { paddingHorizontal: spacing.xs },
}));
