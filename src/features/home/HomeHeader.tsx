import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

function getDayPeriod(hour: number): 'night' | 'morning' | 'afternoon' | 'evening' {
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({ onOpenProfile }: { onOpenProfile: () => void }): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const format = useFormat();
  const { displayName } = useCurrentUser();
  const hour = new Date(useServices().device.clock.getTime()).getHours();
  return (
    <GradientHeader>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text tone="onGradientSecondary">{t(`greetings.${getDayPeriod(hour)}`)}</Text>
          <Text role="heading" variant="title" tone="onGradient" numberOfLines={2}>
            {displayName}
          </Text>
        </View>
        <Touchable
          aria-label={t('profile')}
          isOnGradient
          onPress={onOpenProfile}
          style={styles.avatar}
        >
          <Text variant="label" weight="bold" tone="onGradient" maxFontSizeMultiplier={1.3}>
            {format.formatInitials(displayName)}
          </Text>
        </Touchable>
      </View>
    </GradientHeader>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  texts: { flex: 1 },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.gradientHighlight,
  },
}));
