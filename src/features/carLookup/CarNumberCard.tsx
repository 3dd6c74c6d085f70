import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CAR_NUMBER_LENGTH, isValidCarNumber } from '@/domain/carNumber';
import { Card } from '@/shared/components/Card';
import { DigitBoxes } from '@/shared/components/DigitBoxes';
import { FieldError } from '@/shared/components/FieldError';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { createStyles } from '@/shared/theme/createStyles';

import type { CarNumberFieldError } from './useCarNumberForm';

interface CarNumberCardProps {
  digits: string;
  error: CarNumberFieldError | undefined;
}

export function CarNumberCard({ digits, error }: CarNumberCardProps): ReactElement {
  const { t } = useTranslation('carLookup');
  const styles = useStyles();
  return (
    <Card padding={useIsShortScreen() ? 'compact' : 'regular'}>
      <View style={styles.labelRow}>
        <Text tone="secondary">{t('carNumber')}</Text>
        {isValidCarNumber(digits) && (
          <View style={styles.validMark}>
            <Icon name="check-circle" size={16} tone="green" />
            <Text variant="caption" weight="semiBold" tone="green">
              {t('valid')}
            </Text>
          </View>
        )}
      </View>
      <DigitBoxes
        label={t('carNumber')}
        value={digits}
        length={CAR_NUMBER_LENGTH}
        groupSize={4}
        isInvalid={error !== undefined && error !== 'clipboard'}
      />
      <FieldError message={error && t(`errors.${error}`, { digitCount: digits.length })} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  validMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
