import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Text } from './Text';

interface DigitBoxesProps {
  /** The name that screen readers announce. */
  label: string;
  value: string;
  length: number;
  /** Leaves a wider gap after every `groupSize` boxes. */
  groupSize?: number;
  isInvalid?: boolean;
  /**
   * Makes the boxes a text input for the system keyboard, and receives its first `length` digits.
   * Without it the boxes only display `value`.
   */
  onChangeText?: (digits: string) => void;
  inputProps?: BareTextInputProps;
}

/** Autofill and paste append to `previousDigits`, which a complete code replaces instead. */
function extractDigits(text: string, previousDigits: string, length: number): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousDigits)
    ? digits.slice(previousDigits.length)
    : '';
  return (appendedDigits.length >= length ? appendedDigits : digits).slice(0, length);
}

export function DigitBoxes({
  label,
  value,
  length,
  groupSize = length,
  isInvalid = false,
  onChangeText,
  inputProps,
}: DigitBoxesProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused || !onChangeText ? value.length : null;

  const boxes = Array.from({ length }, (_, index) => (
    <View
      key={index}
      style={[
        styles.box,
        index > 0 && index % groupSize === 0 && styles.groupStart,
        index === activeIndex && styles.active,
        isInvalid && styles.invalid,
      ]}
    >
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {value[index]}
      </Text>
    </View>
  ));

  if (!onChangeText) {
    return (
      <View accessible role="img" aria-label={[label, ...value].join(' ')} style={styles.row}>
        {boxes}
      </View>
    );
  }
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {boxes}
      </View>
      <BareTextInput
        aria-label={label}
        inputMode="numeric"
        caretHidden
        {...inputProps}
        value={value}
        onChangeText={(text) => onChangeText(extractDigits(text, value, length))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  row: { flexDirection: 'row', gap: 5 },
  box: {
    flex: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    outlineColor: colors.primary,
  },
  groupStart: { marginLeft: spacing.sm },
  active: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  // iOS delivers no touches to a view with an opacity under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
