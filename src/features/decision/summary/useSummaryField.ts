import { useState } from 'react';

import type { Inspection } from '@/domain/inspection';
import { setSummary } from '@/domain/inspectionEdits';
import { useEditInspection } from '@/shared/hooks/useEditInspection';

export interface SummaryField {
  text: string;
  /** `text` was drafted from the findings and not edited since. */
  isDrafted: boolean;
  /** The latest write failed, so `text` exists only on screen. */
  isUnsaved: boolean;
  /** Resolves to the stored inspection, or to null after showing the write failure. */
  storeText: (text: string, isDrafted?: boolean) => Promise<Inspection | null>;
}

export function useSummaryField({ id, summary, isSummaryDrafted }: Inspection): SummaryField {
  const editInspection = useEditInspection(id);
  const [value, setValue] = useState({ text: summary, isDrafted: isSummaryDrafted });
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function storeText(text: string, isDrafted = false): Promise<Inspection | null> {
    setValue({ text, isDrafted });
    const stored = await editInspection(setSummary(text, isDrafted));
    setHasWriteFailed(stored === null);
    return stored;
  }

  return { ...value, storeText, isUnsaved: hasWriteFailed && value.text !== summary };
}
