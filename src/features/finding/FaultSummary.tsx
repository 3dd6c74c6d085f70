import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { FaultCodeBadge } from '@/shared/components/FaultCodeBadge';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

import type { OpenedFinding } from './useOpenedFinding';

/** What the railway reported, or which extra fault this is. */
export function FaultSummary({
  finding,
  repeatSource,
}: Omit<OpenedFinding, 'inspectionId'>): ReactElement {
  const { t } = useTranslation('finding');
  const styles = useStyles();
  const format = useFormat();
  const { report } = finding;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!report && <FaultCodeBadge code={finding.faultCode} verdict="extra" />}
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {finding.title}
          </Text>
          <Text tone="secondary">
            {report ? t('reported', { violation: report.reportedViolation }) : t('foundByYou')}
          </Text>
        </View>
      </View>
      {finding.isWithdrawn && (
        <Banner
          tone="blue"
          icon="undo-variant"
          title={t('withdrawn.title')}
          message={t('withdrawn.message')}
        />
      )}
      {repeatSource && (
        <Banner
          tone="amber"
          icon="repeat"
          title={t('repeat.title')}
          message={t('repeat.message', { date: format.formatDate(repeatSource.inspectedAt) })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
}));
