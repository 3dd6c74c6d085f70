import { useState } from 'react';

import type { Inspection } from '@/domain/inspection';
import { setSummary } from '@/domain/inspectionEdits';
import { useEditInspection } from '@/shared/hooks/useEditInspection';

export interface SummaryField {
  text: string;
  /** The latest write failed, so `text` exists only on screen. */
  isUnsaved: boolean;
  /** Resolves to the stored inspection, or to null after showing the write failure. */
  storeText: (text: string) => Promise<Inspection | null>;
}

export function useSummaryField({ id, summary }: Inspection): SummaryField {
  const editInspection = useEditInspection(id);
  const [text, setText] = useState(summary);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function storeText(newText: string): Promise<Inspection | null> {
    setText(newText);
    const stored = await editInspection(setSummary(newText));
    setHasWriteFailed(stored === null);
    return stored;
  }

  return { text, storeText, isUnsaved: hasWriteFailed && text !== summary };
}
