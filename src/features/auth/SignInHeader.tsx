import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguageChoice } from '@/features/profile/useSettingChoices';
import { IconButton } from '@/shared/components/IconButton';
import { Logo } from '@/shared/components/Logo';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { Text } from '@/shared/components/Text';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { createStyles } from '@/shared/theme/createStyles';

/** The language switch and the app's name. `onBack` adds a back button. */
export function SignInHeader({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const languageChoice = useLanguageChoice();
  return (
    <>
      <View style={[styles.topRow, onBack && styles.topRowWithBack]}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('backToPin')}
            variant="onGradient"
            onPress={onBack}
          />
        )}
        <SegmentedControl variant="onGradient" {...languageChoice} />
      </View>
      <View style={isShortScreen ? styles.compactBrand : styles.brand}>
        <Logo size={isShortScreen ? 52 : 96} />
        <View style={!isShortScreen && styles.names}>
          <Text variant={isShortScreen ? 'title' : 'display'} tone="onGradient">
            {t('common:appName')}
          </Text>
          <Text tone="onGradientSecondary">{t('tagline')}</Text>
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  topRowWithBack: { justifyContent: 'space-between' },
  brand: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  names: { alignItems: 'center', gap: spacing.xs },
}));
