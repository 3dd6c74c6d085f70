import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/shared/components/FieldError';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { createStyles } from '@/shared/theme/createStyles';

interface ChoiceGroupProps {
  title: string;
  error?: string | null;
  children: ReactNode;
}

export function ChoiceGroup({ title, error, children }: ChoiceGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ group: { gap: spacing.sm } }));
