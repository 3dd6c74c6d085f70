import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATION_RADIUS_METERS } from '@/domain/geography';
import { Card } from '@/shared/components/Card';
import { InspectionStatusPill } from '@/shared/components/InspectionStatusPill';
import { Pill } from '@/shared/components/Pill';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

import { useInspectionStatus } from './useInspectionStatus';
import type { NearbyCar } from './useNearbyCars';

interface NearbyCarRowProps {
  car: NearbyCar;
  onPress: () => void;
}

export function NearbyCarRow({ car, onPress }: NearbyCarRowProps): ReactElement {
  const { t } = useTranslation('carLookup');
  const format = useFormat();
  const styles = useStyles();
  const status = useInspectionStatus(car);
  const { fetchedAt, distanceMeters } = car;
  // No-break spaces keep the codes on one line.
  const faultCodes = car.faults.map(({ code }) => code).join(',\u00A0') || t('nearby.noFaults');
  return (
    <Card padding="compact" onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="heading" weight="bold">
            {format.formatCarNumber(car.number)}
          </Text>
          {distanceMeters !== null && distanceMeters > STATION_RADIUS_METERS && (
            <Text variant="caption" tone="secondary">
              {format.formatDistance(distanceMeters)}
            </Text>
          )}
        </View>
        {status ? (
          <InspectionStatusPill status={status} />
        ) : (
          <Pill tone="green" icon="download" label={t('nearby.saved')} />
        )}
      </View>
      <View style={styles.details}>
        <Text variant="caption" tone="secondary" style={styles.summary}>
          {[format.formatCarType(car.type), car.stationName, faultCodes].join('\u00A0· ')}
        </Text>
        <Text variant="caption" tone="secondary">
          {format.formatRelativeTime(fetchedAt)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 2, marginBottom: spacing.sm, paddingLeft: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xs },
  summary: { flex: 1 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
