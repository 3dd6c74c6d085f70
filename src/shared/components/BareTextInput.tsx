import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useAppTheme } from '../theme/useAppTheme';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** A text input in the theme's font and colors. Its parent draws the frame and the focus state. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors, fontFamilies, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
