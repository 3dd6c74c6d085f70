import { Children, type ReactElement, type ReactNode } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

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
  children,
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
    fontVariant: [hasHyphen(children) ? 'proportional-nums' : 'tabular-nums'],
  };
  return (
    <PaperText {...textProps} style={[baseStyle, style]}>
      {children}
    </PaperText>
  );
}
