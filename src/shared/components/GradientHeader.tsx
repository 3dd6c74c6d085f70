import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface GradientHeaderProps {
  title?: string;
  onBack?: () => void;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Drawn under the title row. */
  children?: ReactNode;
}

/** Puts a no-break space between digit groups, so that a car number wraps as one word. */
function joinDigitGroups(text: string): string {
  return text.replace(/(\d) (\d)/g, '$1\u00A0$2');
}

export function GradientHeader({
  title,
  onBack,
  right,
  style,
  children,
}: GradientHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTitleRow = Boolean(title || onBack || right);
  return (
    <Gradient style={[styles.header, style]}>
      <StatusBar style="light" />
      <View style={[styles.content, { marginTop: insets.top }]}>
        {hasTitleRow && (
          <View style={styles.titleRow}>
            <View style={styles.slot}>
              {onBack && (
                <IconButton
                  icon="chevron-left"
                  label={t('buttons.back')}
                  variant="onGradient"
                  onPress={onBack}
                />
              )}
            </View>
            {title ? (
              <View style={styles.titlePill}>
                <Text
                  role="heading"
                  variant="heading"
                  tone="onGradient"
                  align="center"
                  maxFontSizeMultiplier={1.3}
                >
                  {joinDigitGroups(title)}
                </Text>
              </View>
            ) : null}
            <View style={styles.slot}>{right}</View>
          </View>
        )}
        {children}
      </View>
    </Gradient>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  header: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  content: { gap: spacing.md },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  slot: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  titlePill: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.gradientOutline,
    backgroundColor: colors.gradientHighlight,
  },
}));
