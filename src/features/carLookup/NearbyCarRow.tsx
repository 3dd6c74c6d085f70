import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATION_RADIUS_METERS } from '@/domain/geography';
import { Card } from '@/shared/components/Card';
import { Pill } from '@/shared/components/Pill';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

import type { NearbyCar } from './useNearbyCars';

interface NearbyCarRowProps {
  car: NearbyCar;
  onPress: () => void;
}

export function NearbyCarRow({ car, onPress }: NearbyCarRowProps): ReactElement {
  const { t } = useTranslation('carLookup');
  const format = useFormat();
  const styles = useStyles();
  const { fetchedAt, distanceMeters } = car;
  const faultCodes = car.faults.map(({ code }) => code).join(', ') || t('nearby.noFaults');
  return (
    <Card padding="compact" onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="heading" weight="bold">
            {format.formatCarNumber(car.number)}
          </Text>
          {distanceMeters !== null && distanceMeters > STATION_RADIUS_METERS && (
            <Text variant="caption" tone="secondary">
              {format.formatDistance(distanceMeters)}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="secondary">
          {[format.formatCarType(car.type), car.stationName, faultCodes].join(' · ')}
        </Text>
      </View>
      <View style={styles.age}>
        <Pill tone="green" icon="download" label={t('nearby.saved')} />
        <Text variant="caption" tone="secondary">
          {format.formatRelativeTime(fetchedAt)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  age: { alignItems: 'center', gap: 2 },
}));
