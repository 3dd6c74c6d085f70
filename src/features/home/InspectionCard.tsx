import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { InspectionSummary } from '@/database/inspectionListRepository';
import { SendStatusLine } from '@/features/sending/SendStatusLine';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { InspectionStatusPill } from '@/shared/components/InspectionStatusPill';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

interface InspectionCardProps {
  inspection: InspectionSummary;
  onPress: () => void;
}

export function InspectionCard({ inspection, onPress }: InspectionCardProps): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const format = useFormat();
  const { status, checkedCount, faultCount } = inspection;
  const progressText = t('checked', { checkedCount, faultCount });
  const hasSendStatus =
    status === 'queued' || status === 'failed' || inspection.deliveryState === 'refused';
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={[styles.row, styles.titleRow]}>
          <Text variant="title">{format.formatCarNumber(inspection.carNumber)}</Text>
          <InspectionStatusPill status={status} />
        </View>
        <View style={styles.row}>
          <Icon name="map-marker-outline" size={16} tone="secondary" />
          <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.grow}>
            {inspection.stationName || t('noStation')}
          </Text>
          <Text variant="caption" tone="secondary">
            {format.formatRelativeTime(inspection.updatedAt)}
          </Text>
        </View>
        {status === 'draft' && faultCount > 0 && (
          <View style={[styles.row, styles.progressRow]}>
            <ProgressBar
              value={checkedCount}
              max={faultCount}
              label={progressText}
              style={styles.grow}
            />
            <Text variant="caption" tone="secondary">
              {progressText}
            </Text>
          </View>
        )}
      </Touchable>
      {/* Outside the touchable summary, because it can hold a button of its own. */}
      {hasSendStatus && (
        <View style={styles.sendStatus}>
          <Divider bold />
          <SendStatusLine inspectionId={inspection.id} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md, padding: 0, gap: 0 },
  summary: { gap: 6, padding: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  progressRow: { gap: spacing.md },
  grow: { flex: 1 },
  sendStatus: {
    marginHorizontal: spacing.lg,
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
}));
