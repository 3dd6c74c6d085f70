import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import type { Finding } from '@/domain/finding';
import { combineEdits, saveFinding, setFindingFields } from '@/domain/inspectionEdits';
import type { InspectionEdit } from '@/domain/inspectionEdits';
import { useEditInspection } from '@/shared/hooks/useEditInspection';

import { createFindingSchema, getFindingFields, getFormValues } from './findingForm';
import type { FindingFormValues } from './findingForm';

type SubmitResult = 'saved' | 'invalid' | 'writeFailed';

interface FindingForm {
  form: UseFormReturn<FindingFormValues>;
  /** The last write failed, so the form holds values that the database lacks. */
  hasUnsavedValues: boolean;
  /** Checks the rules, and stores the verdict when they hold. */
  submitForm: () => Promise<SubmitResult>;
}

/** Every write stores all fields, so one successful write makes up for any failed before it. */
export function useFindingForm(inspectionId: string, finding: Finding): FindingForm {
  const editInspection = useEditInspection(inspectionId);
  const [hasUnsavedValues, setHasUnsavedValues] = useState(false);
  const resolver = useMemo(() => zodResolver(createFindingSchema(finding)), [finding]);
  const form = useForm({ defaultValues: getFormValues(finding), resolver, mode: 'onTouched' });

  const storeValues = useCallback(
    async (...laterEdits: InspectionEdit[]) => {
      const fields = getFindingFields(finding.templates, form.getValues());
      const edited = await editInspection(
        combineEdits(setFindingFields(finding.id, fields), ...laterEdits),
      );
      setHasUnsavedValues(edited === null);
      return edited !== null;
    },
    [editInspection, finding, form],
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type, name, isSubmitted }) {
          if (type !== 'change') return;
          void storeValues();
          // The verdict decides which rules apply, and a comment can stand in for a photo.
          if (name === 'draftVerdict') {
            const invalidReadings = finding.templates
              .map((_template, index) => `readings.${index}` as const)
              .filter((reading) => form.getFieldState(reading).invalid);
            void form.trigger(isSubmitted ? undefined : invalidReadings);
          }
          if (name === 'text' && form.getFieldState('photos').invalid) void form.trigger('photos');
        },
      }),
    [finding, form, storeValues],
  );

  async function submitForm(): Promise<SubmitResult> {
    let isValid = false;
    await form.handleSubmit(() => (isValid = true))();
    if (!isValid) return 'invalid';
    return (await storeValues(saveFinding(finding.id))) ? 'saved' : 'writeFailed';
  }

  return { form, hasUnsavedValues, submitForm };
}
