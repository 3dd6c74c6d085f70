import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/useAppTheme';
import { verdictAppearances, type DisplayedVerdict } from './statusAppearances';
import { Text } from './Text';

interface FaultCodeBadgeProps {
  code: string;
  verdict?: DisplayedVerdict;
}

export function FaultCodeBadge({ code, verdict = 'pending' }: FaultCodeBadgeProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { tone } = verdictAppearances[verdict];
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Text variant="heading" weight="bold" tone={tone}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  badge: {
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
}));
