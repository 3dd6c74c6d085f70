import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { ContentTone } from '../theme/useContentColor';
import { Text } from './Text';

interface InfoRowProps {
  label: string;
  value: string;
  tone?: ContentTone;
  /** Draws a line above the row. */
  hasDivider?: boolean;
}

/** A label and its value. The value moves under the label when both do not fit on one line. */
export function InfoRow({ label, value, tone, hasDivider = false }: InfoRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, hasDivider && styles.divider]}>
      <Text tone="secondary" style={styles.text}>
        {label}
      </Text>
      <Text variant="label" tone={tone} style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  divider: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  text: { flexShrink: 1 },
}));
