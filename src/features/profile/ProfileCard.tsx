import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useServices } from '@/services/ServicesContext';
import { Card } from '@/shared/components/Card';
import { Pill } from '@/shared/components/Pill';
import { Text } from '@/shared/components/Text';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';
import { createStyles } from '@/shared/theme/createStyles';
import { formatInitials } from '@/shared/utils/textFormats';

const AVATAR_SIZE = 80;

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { displayName, employeeId } = useCurrentUser();
  const phone = useStore(useServices().session, (state) => state.session?.phone ?? '');
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="display" tone="green" maxFontSizeMultiplier={1} style={styles.initials}>
          {formatInitials(displayName)}
        </Text>
      </View>
      <Text role="heading" variant="title" align="center">
        {displayName}
      </Text>
      <Text tone="secondary">{formatPhoneNumber(phone)}</Text>
      <Pill
        tone="amber"
        icon="badge-account-outline"
        label={t('employeeId', { employeeId })}
        style={styles.pill}
      />
    </Card>
  );
}

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  card: { alignItems: 'center', gap: spacing.xs },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: tones.green.background,
  },
  initials: { fontSize: 28 },
  pill: { alignSelf: 'center', marginTop: spacing.xs },
}));
