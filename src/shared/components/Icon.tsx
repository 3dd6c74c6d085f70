import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '../theme/IconName';
import { useContentColor, type ContentTone } from '../theme/useContentColor';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ContentTone;
}

/** A decorative icon, hidden from screen readers: the text or control beside it has the meaning. */
export function Icon({ name, size = 24, tone = 'default' }: IconProps): ReactElement {
  const color = useContentColor(tone);
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
