import type { Decision, Inspection } from '@/domain/inspection';
import { setDecision } from '@/domain/inspectionEdits';
import { useEditInspection } from '@/shared/hooks/useEditInspection';

/**
 * Returns a function that resolves to whether `choice` is stored. A repeated choice is not an edit,
 * so a failed inspection keeps the server's text.
 */
export function useStoreDecision(
  inspection: Inspection,
): (choice: Partial<Decision>) => Promise<boolean> {
  const editInspection = useEditInspection(inspection.id);
  return async (choice) => {
    const keys = Object.keys(choice) as (keyof Decision)[];
    const isRepeat = keys.every((key) => choice[key] === inspection[key]);
    if (isRepeat && inspection.status === 'failed') return true;
    return (await editInspection(setDecision(choice))) !== null;
  };
}
