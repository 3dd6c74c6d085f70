import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isExtraFault } from '@/domain/finding';
import { getBlockingFindings, getFaultProgress } from '@/domain/inspection';
import { Button } from '@/shared/components/Button';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { useInspection } from '@/shared/hooks/useInspection';
import { createStyles } from '@/shared/theme/createStyles';

export function DecisionPanel({ inspectionId }: { inspectionId: string }): ReactElement | null {
  const { t } = useTranslation(['inspection', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { data } = useInspection(inspectionId, (inspection) => ({
    ...getFaultProgress(inspection),
    transferVerdict: inspection.transferVerdict,
    hasUnfinishedExtra: getBlockingFindings(inspection).some(isExtraFault),
  }));
  if (!data) return null;

  const { checkedCount, faultCount, transferVerdict, hasUnfinishedExtra } = data;
  const progress =
    faultCount > 0 ? t('panel.progress', { checkedCount, count: faultCount }) : t('panel.noFaults');
  const decision = t(
    transferVerdict ? `common:transferVerdicts.${transferVerdict}` : 'panel.notDecided',
  );
  return (
    <View style={styles.panel}>
      <View style={styles.progress}>
        <Text variant="label">{progress}</Text>
        {faultCount > 0 && <ProgressBar value={checkedCount} max={faultCount} label={progress} />}
        <Text variant="caption" tone={hasUnfinishedExtra ? 'amber' : 'secondary'}>
          {hasUnfinishedExtra ? t('panel.unfinishedExtra') : decision}
        </Text>
      </View>
      <Button
        label={t('panel.decision')}
        onPress={() => navigation.navigate('Decision', { inspectionId })}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: 5 },
}));
