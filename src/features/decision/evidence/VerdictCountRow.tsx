import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COUNTED_VERDICTS } from '@/domain/verdictCounts';
import type { VerdictCounts } from '@/domain/verdictCounts';
import { verdictAppearances } from '@/shared/components/statusAppearances';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

export function VerdictCountRow({ counts }: { counts: VerdictCounts }): ReactElement {
  const { t } = useTranslation('decision');
  const styles = useStyles();
  const verdicts = COUNTED_VERDICTS.filter(
    (verdict) => verdict !== 'pending' || counts.pending > 0,
  );
  return (
    <View style={styles.row}>
      {verdicts.map((verdict) => (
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
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  cell: { flexGrow: 1, minWidth: '20%', alignItems: 'center' },
}));
