import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientHeader } from '@/shared/components/GradientHeader';
import { Logo } from '@/shared/components/Logo';
import { Text } from '@/shared/components/Text';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { createStyles } from '@/shared/theme/createStyles';

interface BrandHeaderProps {
  title: string;
  subtitle: string;
  /** A title row with a back button, drawn in place of the logo. */
  titleRow?: { title: string; onBack: () => void };
}

/** The tall header of the PIN screens and the release notes. */
export function BrandHeader({ title, subtitle, titleRow }: BrandHeaderProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <GradientHeader {...titleRow}>
      <View style={[styles.content, !isShortScreen && styles.tallContent]}>
        {!titleRow && (
          <View style={styles.logo}>
            <Logo size={isShortScreen ? 48 : 80} />
          </View>
        )}
        <Text role="heading" variant="title" tone="onGradient" align="center">
          {title}
        </Text>
        <Text tone="onGradientSecondary" align="center">
          {subtitle}
        </Text>
      </View>
    </GradientHeader>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { alignItems: 'center', gap: spacing.xs },
  tallContent: { paddingTop: spacing.xl, paddingBottom: spacing.lg },
  logo: { marginBottom: spacing.sm },
}));
