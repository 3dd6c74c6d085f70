import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { BareTextInput } from '@/shared/components/BareTextInput';
import { IconButton } from '@/shared/components/IconButton';
import { createStyles } from '@/shared/theme/createStyles';

interface QuantityStepperProps {
  itemName: string;
  quantity: number;
  onStep: (step: number) => void;
  onChange: (quantity: number) => void;
}

/** The number between the buttons can be typed. A blank stores nothing, and reverts on blur. */
export function QuantityStepper({
  itemName: name,
  quantity,
  onStep,
  onChange,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation('inspection');
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    const digits = text.trim();
    if (!/^\d*$/.test(digits) || Number(digits) > LIMITS.equipmentQuantity) return;
    setTypedText(digits);
    if (digits !== '') onChange(Number(digits));
  }

  function renderStepButton(step: 1 | -1, limit: number): ReactElement {
    return (
      <IconButton
        icon={step > 0 ? 'plus' : 'minus'}
        label={t(step > 0 ? 'equipment.increase' : 'equipment.decrease', { name })}
        variant="neutral"
        shape="square"
        hasHaptics
        isDisabled={quantity === limit}
        onPress={() => {
          setTypedText(null);
          onStep(step);
        }}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton(-1, 0)}
      <BareTextInput
        aria-label={t('equipment.quantity', { name })}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.15}
        value={typedText ?? String(quantity)}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        style={styles.input}
      />
      {renderStepButton(1, LIMITS.equipmentQuantity)}
    </View>
  );
}

const useStyles = createStyles(({ sizes, typography }) => ({
  stepper: { flexDirection: 'row', flexGrow: 1, width: sizes.touchTarget * 3 },
  input: { fontFamily: typography.title.fontFamily, fontSize: 20, textAlign: 'center' },
}));
