import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/shared/theme/createStyles';

const DOT_SIZE = 18;

interface PinDotsProps {
  digitCount: number;
  dotCount: number;
  isInvalid: boolean;
}

export function PinDots({ digitCount, dotCount, isInvalid }: PinDotsProps): ReactElement {
  const { t } = useTranslation('pin');
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('digitCount', { digitCount })} style={styles.row}>
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled, isInvalid && styles.invalid]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: DOT_SIZE },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filled: { backgroundColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
