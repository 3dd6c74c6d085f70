import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Finding } from '@/domain/finding';
import { BottomBar } from '@/shared/components/BottomBar';
import { Icon } from '@/shared/components/Icon';
import { getDisplayedVerdict } from '@/shared/components/statusAppearances';
import { Text } from '@/shared/components/Text';
import { VerdictPill } from '@/shared/components/VerdictPill';
import { createStyles } from '@/shared/theme/createStyles';

export function ReadOnlyBar({
  finding,
  isSent,
}: {
  finding: Finding;
  isSent: boolean;
}): ReactElement {
  const { t } = useTranslation('finding');
  const styles = useStyles();
  return (
    <BottomBar style={styles.bar}>
      <Icon name="lock-outline" size={20} tone="secondary" />
      <Text variant="caption" tone="secondary" style={styles.message}>
        {t(isSent ? 'readOnly.sent' : 'readOnly.queued')}
      </Text>
      <VerdictPill verdict={getDisplayedVerdict(finding)} />
    </BottomBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  message: { flex: 1 },
}));
