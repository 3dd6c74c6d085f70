import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FaultCodeBadge } from '@/shared/components/FaultCodeBadge';
import { Text } from '@/shared/components/Text';
import { VerdictPill } from '@/shared/components/VerdictPill';
import { createStyles } from '@/shared/theme/createStyles';

import type { ReportFinding } from './model/Report';

/** The code, title, verdict and remarks of a finding. It fills the width of a row. */
export function FindingHeading({ finding }: { finding: ReportFinding }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <FaultCodeBadge code={finding.code} verdict={finding.verdict} />
      <View style={styles.texts}>
        <Text variant="label">{finding.title}</Text>
        <VerdictPill verdict={finding.verdict} />
        {finding.remarks.map((remark) => (
          <Text key={remark} variant="caption" tone="secondary">
            {remark}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: {
    flexShrink: 1,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
