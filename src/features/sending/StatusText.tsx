import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';
import type { IconName } from '@/shared/theme/IconName';
import type { Tone } from '@/shared/theme/palettes';

interface StatusTextProps {
  icon: IconName;
  tone: Tone;
  text: string;
  /** A control at the end of the line. */
  children?: ReactNode;
}

export function StatusText({ icon, tone, text, children }: StatusTextProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
}));
