import { Children, type ReactElement, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { AppTheme } from '../theme/themes';
import { useAppTheme } from '../theme/useAppTheme';
import { useContentColor, type ContentTone } from '../theme/useContentColor';

interface TextProps extends NativeTextProps {
  variant?: keyof AppTheme['typography'];
  tone?: ContentTone;
  /** Overrides the weight of `variant`. */
  weight?: keyof AppTheme['fontFamilies'];
  align?: 'left' | 'center' | 'right';
}

function hasHyphen(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && child.includes('-'),
  );
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { typography, fontFamilies } = useAppTheme();
  const color = useContentColor(tone);
  const baseStyle: TextStyle = {
    ...typography[variant],
    ...(weight && { fontFamily: fontFamilies[weight] }),
    color,
    textAlign: align,
    // Inter's tabular figures also stretch the hyphen to the width of a digit.
    fontVariant: [hasHyphen(textProps.children) ? 'proportional-nums' : 'tabular-nums'],
  };
  return <NativeText {...textProps} style={[baseStyle, style]} />;
}
