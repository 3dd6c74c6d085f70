import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { CAR_NUMBER_LENGTH, extractCarNumber, validateCarNumber } from '@/domain/carNumber';
import type { CarNumberError } from '@/domain/carNumber';
import { useServices } from '@/services/ServicesContext';

export type CarNumberFieldError = CarNumberError | 'blank' | 'clipboard';

const carNumberSchema = z.object({
  carNumber: z.string().superRefine((digits, context) => {
    const error = digits === '' ? 'blank' : validateCarNumber(digits);
    if (error) context.addIssue({ code: 'custom', message: error });
  }),
});

interface CarNumberForm {
  digits: string;
  error: CarNumberFieldError | undefined;
  setDigits(digits: string): void;
  appendDigit(digit: string): void;
  deleteLastDigit(): void;
  pasteNumber(): Promise<void>;
  submitNumber(onValid: (carNumber: string) => void): Promise<void>;
}

/** The check digit is validated with the eighth digit, and the length on submit. */
export function useCarNumberForm(onChange: () => void): CarNumberForm {
  const { clipboard, haptics } = useServices().device;
  const { control, formState, getValues, setValue, setError, clearErrors, handleSubmit } = useForm({
    resolver: zodResolver(carNumberSchema),
    defaultValues: { carNumber: '' },
  });

  function setDigits(digits: string): void {
    const isComplete = digits.length === CAR_NUMBER_LENGTH;
    clearErrors();
    setValue('carNumber', digits, { shouldValidate: isComplete });
    if (isComplete && validateCarNumber(digits)) haptics.play('error');
    onChange();
  }

  return {
    digits: useWatch({ control, name: 'carNumber' }),
    error: formState.errors.carNumber?.message as CarNumberFieldError | undefined,
    setDigits,
    appendDigit(digit) {
      const digits = getValues('carNumber');
      if (digits.length < CAR_NUMBER_LENGTH) setDigits(digits + digit);
    },
    deleteLastDigit: () => setDigits(getValues('carNumber').slice(0, -1)),
    async pasteNumber() {
      const digits = extractCarNumber(await clipboard.getText());
      if (digits.length === CAR_NUMBER_LENGTH) return setDigits(digits);
      haptics.play('error');
      setError('carNumber', { message: 'clipboard' });
    },
    submitNumber: (onValid) =>
      handleSubmit(
        ({ carNumber }) => onValid(carNumber),
        () => haptics.play('error'),
      )(),
  };
}
