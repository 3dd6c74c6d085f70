import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  /** Nothing is rendered without a message. */
  message?: string | null;
  isCentered?: boolean;
}

export function FieldError({ message, isCentered = false }: FieldErrorProps): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={[styles.row, isCentered && styles.centered]}>
      <Icon name="alert-circle" size={18} tone="red" />
      <Text role="alert" variant="caption" weight="medium" tone="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  centered: { justifyContent: 'center' },
  message: { flexShrink: 1 },
}));
