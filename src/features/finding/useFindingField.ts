import { useController } from 'react-hook-form';
import type { Control, ControllerRenderProps, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FindingError } from '@/domain/finding';

import type { FindingFormValues } from './findingForm';

export type FindingControl = Control<FindingFormValues>;

type FindingField<Name extends FieldPath<FindingFormValues>> = ControllerRenderProps<
  FindingFormValues,
  Name
> & { error: string | undefined };

/** One field of the finding form with its translated error, whose placeholders `errorValues` fills. */
export function useFindingField<Name extends FieldPath<FindingFormValues>>(
  control: FindingControl,
  name: Name,
  errorValues: Record<string, string | number> = {},
): FindingField<Name> {
  const { t } = useTranslation('finding');
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message as FindingError['code'] | undefined;
  return { ...field, error: code && t(`errors.${code}`, errorValues) };
}
