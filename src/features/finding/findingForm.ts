import { z } from 'zod/v3';

import { validateFinding } from '@/domain/finding';
import type { Finding, FindingError, Photo } from '@/domain/finding';
import type { FindingFields } from '@/domain/inspectionEdits';
import type { MeasurementTemplate } from '@/shared/api/types';

const valuesSchema = z.object({
  description: z.string(),
  /** In template order. A template id cannot be a field name, because it may contain a dot. */
  readings: z.array(z.string()),
  /** A copy of the stored photos, which the camera and the viewer change. */
  photos: z.array(z.custom<Photo>()),
  text: z.string(),
  draftVerdict: z.enum(['confirmed', 'rejected']).nullable(),
});

export type FindingFormValues = z.infer<typeof valuesSchema>;

export function getFormValues(finding: Finding): FindingFormValues {
  const { description, photos, text, draftVerdict } = finding;
  const readings = finding.templates.map(({ id }) => finding.readings[id] ?? '');
  return { description, readings, photos, text, draftVerdict };
}

export function getFindingFields(
  templates: MeasurementTemplate[],
  { description, readings, text, draftVerdict }: FindingFormValues,
): FindingFields {
  const entries = templates.map(({ id }, index) => [id, readings[index] ?? ''] as const);
  return { description, readings: Object.fromEntries(entries), text, draftVerdict };
}

function getErrorPath(error: FindingError, templates: MeasurementTemplate[]): (string | number)[] {
  if (error.field === 'reading') {
    return ['readings', templates.findIndex(({ id }) => id === error.templateId)];
  }
  return [error.field === 'verdict' ? 'draftVerdict' : error.field];
}

/** The message of each issue is a `FindingError` code. */
export function createFindingSchema(finding: Finding): z.ZodEffects<typeof valuesSchema> {
  return valuesSchema.superRefine((values, context) => {
    const fields = getFindingFields(finding.templates, values);
    for (const error of validateFinding({ ...finding, ...fields, photos: values.photos })) {
      const path = getErrorPath(error, finding.templates);
      context.addIssue({ code: 'custom', path, message: error.code });
    }
  });
}
