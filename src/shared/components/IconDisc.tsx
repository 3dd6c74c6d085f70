import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Tone } from '../theme/palettes';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'grey', size = 40 }: IconDiscProps): ReactElement {
  const { tones } = useAppTheme();
  const discStyle: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones[tone].background,
  };
  return (
    <View style={discStyle}>
      <Icon name={icon} tone={tone} size={Math.max(20, Math.round(size * 0.52))} />
    </View>
  );
}
