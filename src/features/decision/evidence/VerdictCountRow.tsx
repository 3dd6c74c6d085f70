import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VerdictCounts } from '@/domain/verdictCounts';
import { verdictAppearances } from '@/shared/components/statusAppearances';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

const SAVED_VERDICTS = ['confirmed', 'rejected', 'extra'] as const;

export function VerdictCountRow({ counts }: { counts: VerdictCounts }): ReactElement {
  const { t } = useTranslation('decision');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SAVED_VERDICTS.map((verdict) => (
        <View key={verdict} accessible testID={`${verdict}-count`} style={styles.cell}>
          <Text
            variant="title"
            tone={counts[verdict] > 0 ? verdictAppearances[verdict].tone : 'secondary'}
          >
            {counts[verdict]}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`evidence.counts.${verdict}`)}
          </Text>
        </View>
      ))}
      {counts.pending > 0 && (
        <Text
          variant="caption"
          weight="semiBold"
          tone="amber"
          align="center"
          style={styles.pending}
        >
          {t('evidence.pending', { count: counts.pending })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
    padding: spacing.md,
  },
  cell: { flexGrow: 1, minWidth: '29%', alignItems: 'center' },
  pending: { width: '100%' },
}));
