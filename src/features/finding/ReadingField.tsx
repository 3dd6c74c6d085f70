import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getNormState } from '@/domain/measurement';
import { parsePlausibleReading, toggleSign } from '@/domain/readingText';
import type { MeasurementTemplate } from '@/shared/api/types';
import { Card } from '@/shared/components/Card';
import { FieldError } from '@/shared/components/FieldError';
import { IconButton } from '@/shared/components/IconButton';
import { NormGauge } from '@/shared/components/NormGauge';
import { NormPill } from '@/shared/components/NormPill';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useFormat } from '@/shared/hooks/useFormat';
import { createStyles } from '@/shared/theme/createStyles';

import { ScrollTarget } from './FormScrollView';
import { useFindingField } from './useFindingField';
import type { FindingControl } from './useFindingField';

const INPUT_WIDTH = 128;
const MAX_READING_LENGTH = 12;

interface ReadingFieldProps {
  control: FindingControl;
  template: MeasurementTemplate;
  index: number;
  isExtraFault: boolean;
  isReadOnly: boolean;
}

export function ReadingField({
  control,
  template,
  index,
  isExtraFault,
  isReadOnly,
}: ReadingFieldProps): ReactElement {
  const { t } = useTranslation('finding');
  const styles = useStyles();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { label, unit, min, max } = template;
  const {
    ref,
    value: text,
    onChange,
    onBlur,
    error,
  } = useFindingField(control, `readings.${index}`, {
    min: format.formatDecimal(min),
    max: format.formatDecimal(max),
    unit,
  });
  const value = parsePlausibleReading(template, text);
  const normState = value === null ? null : getNormState(template, value);

  function getCaption(): string | null {
    if (isReadOnly) return text.trim() === '' ? t('reading.notMeasured') : null;
    if (!template.required) return t('reading.optional');
    return t(isExtraFault ? 'reading.required' : 'reading.requiredToConfirm');
  }

  return (
    <ScrollTarget ref={ref}>
      <Card>
        <View style={styles.row}>
          <View style={styles.labels}>
            <Text variant="label">{label}</Text>
            {normState ? (
              <NormPill state={normState} />
            ) : (
              <Text variant="caption" tone="secondary">
                {getCaption()}
              </Text>
            )}
          </View>
          <View style={styles.controls}>
            {/* The decimal keypad of iOS has no minus key. */}
            {min < 0 && !isReadOnly && (
              <IconButton
                icon="plus-minus-variant"
                variant="neutral"
                shape="square"
                label={t('reading.changeSign', { label })}
                hasHaptics
                onPress={() => onChange(toggleSign(text))}
                style={styles.signKey}
              />
            )}
            <TextField
              label={label}
              isLabelHidden
              variant="reading"
              suffix={unit}
              inputMode="decimal"
              returnKeyType="done"
              maxLength={MAX_READING_LENGTH}
              editable={!isReadOnly}
              isInvalid={Boolean(error)}
              value={text}
              onChangeText={onChange}
              onBlur={onBlur}
              style={{ width: INPUT_WIDTH * fontScale }}
            />
          </View>
        </View>
        <FieldError message={error} />
        <NormGauge template={template} value={value} />
      </Card>
    </ScrollTarget>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: spacing.xs },
  controls: { flexDirection: 'row', gap: spacing.sm },
  signKey: { height: sizes.button },
}));
