import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

import { useMarkReleaseNotesSeen } from './useReleaseNotes';

/** Showing the list is what makes the notes count as seen. */
export function ReleaseNoteList({ items }: { items: string[] }): ReactElement {
  const styles = useStyles();
  useMarkReleaseNotesSeen();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Icon name="check-circle" size={22} tone="green" />
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
}));
