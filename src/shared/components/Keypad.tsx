import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { createStyles } from '../theme/createStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface ExtraKey {
  label: string;
  /** Shown in place of `label`, which then only screen readers announce. */
  icon?: IconName;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  /** Called on a long press of the backspace key. */
  onClear?: () => void;
  /** The bottom-left key. */
  extraKey?: ExtraKey;
  isDisabled?: boolean;
}

export function Keypad({
  onDigit,
  onBackspace,
  onClear,
  extraKey,
  isDisabled = false,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  const rowStyle = [styles.row, isCompact && styles.compactRow];

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        hasHaptics
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="title" weight="semiBold" maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={isCompact ? styles.compactKeypad : styles.keypad}>
      {digitRows.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {extraKey ? (
          <ExtraKeyButton {...extraKey} isDisabled={isDisabled || extraKey.isDisabled} />
        ) : (
          <View style={styles.key} />
        )}
        {renderDigit('0')}
        <Touchable
          aria-label={t('controls.backspace')}
          hasHaptics
          isDisabled={isDisabled}
          onPress={onBackspace}
          onLongPress={onClear}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

function ExtraKeyButton({ label, icon, onPress, isPrimary, isDisabled }: ExtraKey): ReactElement {
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  const enabledTone = isPrimary ? 'onPrimary' : 'green';
  const tone = isDisabled ? 'secondary' : enabledTone;
  return (
    <Touchable
      aria-label={label}
      hasHaptics
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.key, isPrimary && (isDisabled ? styles.disabledKey : styles.primaryKey)]}
    >
      {icon ? (
        <Icon name={icon} size={26} tone={tone} />
      ) : (
        <Text
          variant={isCompact ? 'caption' : 'label'}
          weight="semiBold"
          tone={tone}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, radii, sizes }) => ({
  keypad: { gap: 10 },
  compactKeypad: { gap: 6 },
  row: { height: sizes.key, flexDirection: 'row', gap: 10 },
  compactRow: { height: sizes.touchTarget, gap: 6 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  digitKey: { backgroundColor: colors.surface },
  primaryKey: { backgroundColor: colors.primary },
  disabledKey: { backgroundColor: tones.grey.background },
  digit: { fontSize: 26, lineHeight: 32 },
}));
