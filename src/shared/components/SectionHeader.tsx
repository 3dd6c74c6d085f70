import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  right?: ReactNode;
}

export function SectionHeader({ title, right }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="caption"
        weight="semiBold"
        tone="secondary"
        style={styles.title}
      >
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.4 },
}));
