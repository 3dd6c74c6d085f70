import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { useReportLocale } from '@/features/report/useReportLocale';
import { useDialog } from '@/shared/hooks/useDialog';

import { draftSummary } from './draftSummary';
import type { SummaryField } from './useSummaryField';

/**
 * Returns a function that inserts the drafted summary, and asks before it replaces typed text.
 * An unedited draft follows the inspection, so that it does not state an earlier decision.
 */
export function useSummaryDraft(
  inspection: Inspection,
  field: SummaryField,
  isDisabled: boolean,
): () => Promise<void> {
  const { t } = useTranslation('decision');
  const dialog = useDialog();
  const draft = draftSummary(inspection, t, useReportLocale());
  // An edit would clear the failure, and a change of language alone changes the draft.
  const canUpdate = !isDisabled && inspection.status !== 'failed';

  const replaceUneditedDraft = useEffectEvent((newDraft: string) => {
    if (field.isDrafted && newDraft !== field.text) void field.storeText(newDraft, true);
  });
  useEffect(() => {
    if (canUpdate) replaceUneditedDraft(draft);
  }, [draft, canUpdate]);

  function confirmReplacement(): Promise<boolean> {
    return dialog.confirm({
      icon: 'file-replace-outline',
      title: t('summary.replace.title'),
      message: t('summary.replace.message'),
      confirmLabel: t('summary.replace.confirm'),
      cancelLabel: t('summary.replace.cancel'),
      isCancelPrimary: true,
    });
  }

  return async () => {
    if (draft === '') {
      const title = t('summary.nothingToDraft.title');
      return dialog.alert({ tone: 'blue', title, message: t('summary.nothingToDraft.message') });
    }
    if (draft === field.text) return;
    const hasTypedText = !field.isDrafted && field.text.trim() !== '';
    if (!hasTypedText || (await confirmReplacement())) await field.storeText(draft, true);
  };
}
