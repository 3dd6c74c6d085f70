import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** The share of `maxLength` from which the character count is shown. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Omit<BareTextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where the layout names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Draws the error outline for an error whose text the parent shows. */
  isInvalid?: boolean;
  suffix?: string;
  /** `reading` is large and right-aligned, for a measured value. */
  variant?: 'text' | 'reading';
  /** A control drawn beside the frame. */
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  suffix,
  variant = 'text',
  right,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline, editable = true } = inputProps;
  const hasCounter =
    variant === 'text' && maxLength != null && value.length >= maxLength * COUNTER_THRESHOLD;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={styles.row}>
        <View
          style={[
            styles.frame,
            !editable && styles.readOnly,
            isFocused && styles.focused,
            isInvalid && styles.invalid,
          ]}
        >
          <BareTextInput
            aria-label={label}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              styles[variant],
              multiline && styles.multiline,
              Boolean(suffix) && styles.beforeSuffix,
            ]}
          />
          {suffix ? (
            <Text tone="secondary" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
        </View>
        {right}
      </View>
      <FieldError message={error} />
      {hasCounter && (
        <Text
          variant="caption"
          tone={value.length < maxLength ? 'secondary' : 'amber'}
          align="right"
        >
          {t('controls.characterCount', { length: value.length, maxLength })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, typography }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  frame: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    outlineColor: colors.primary,
  },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.background },
  focused: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: { paddingLeft: 14, paddingRight: 14 },
  text: {},
  reading: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    textAlign: 'right',
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  beforeSuffix: { paddingRight: 6 },
  suffix: { paddingRight: 14 },
}));
