import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/shared/theme/createStyles';

/** Shown by the screens that keep the user from their work. */
export function DraftsSafeNote(): ReactElement {
  const { t } = useTranslation('startup');
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name="content-save-check-outline" size={22} tone="green" />
      <Text variant="label" weight="medium" tone="green" style={styles.text}>
        {t('draftsSafe')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.green.background,
  },
  text: { flexShrink: 1 },
}));
