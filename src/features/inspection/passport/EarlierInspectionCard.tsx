import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EarlierInspection } from '@/shared/api/types';
import { Card } from '@/shared/components/Card';
import { Pill } from '@/shared/components/Pill';
import { verdictAppearances } from '@/shared/components/statusAppearances';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

import { useDescribeAction } from '../useDescribeAction';

interface EarlierInspectionCardProps {
  inspection: EarlierInspection;
  isSameDetachment: boolean;
}

export function EarlierInspectionCard({
  inspection,
  isSameDetachment,
}: EarlierInspectionCardProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const action = useDescribeAction()(inspection);
  const date = format.formatDate(inspection.inspectedAt);
  return (
    <Card style={styles.card}>
      <Text variant="caption" tone="secondary">
        {isSameDetachment ? `${date} · ${t('passport.sameDetachment')}` : date}
      </Text>
      <Text variant="heading">{t(`common:transferVerdicts.${inspection.transferVerdict}`)}</Text>
      {action !== null && <Text>{action}</Text>}
      {inspection.findings.length > 0 && (
        <View style={styles.findings}>
          {inspection.findings.map(({ faultCode, verdict, isExtra }, index) => {
            const displayedVerdict = isExtra ? 'extra' : verdict;
            return (
              <Pill
                key={index}
                {...verdictAppearances[displayedVerdict]}
                label={`${faultCode} ${t(`common:verdicts.${displayedVerdict}`)}`}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
}));
