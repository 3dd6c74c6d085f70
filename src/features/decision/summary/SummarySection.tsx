import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Inspection } from '@/domain/inspection';
import { LIMITS } from '@/domain/limits';
import { useReportLocale } from '@/features/report/useReportLocale';
import { Button } from '@/shared/components/Button';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { TextField } from '@/shared/components/TextField';
import { useDialog } from '@/shared/hooks/useDialog';

import { draftSummary } from './draftSummary';
import type { SummaryField } from './useSummaryField';

interface SummarySectionProps {
  inspection: Inspection;
  field: SummaryField;
  isDisabled: boolean;
}

export function SummarySection({
  inspection,
  field,
  isDisabled,
}: SummarySectionProps): ReactElement {
  const { t } = useTranslation('decision');
  const locale = useReportLocale();
  const dialog = useDialog();
  const lastDraft = useRef('');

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

  async function insertDraft(): Promise<void> {
    const draft = draftSummary(inspection, t, locale);
    if (draft === '') {
      const title = t('summary.nothingToDraft.title');
      return dialog.alert({ tone: 'blue', title, message: t('summary.nothingToDraft.message') });
    }
    if (draft === field.text) return;
    const hasTypedText = field.text.trim() !== '' && field.text !== lastDraft.current;
    if (hasTypedText && !(await confirmReplacement())) return;
    lastDraft.current = draft;
    await field.storeText(draft);
  }

  return (
    <View>
      <SectionHeader
        title={t('summary.title')}
        right={
          <Button
            variant="text"
            icon="auto-fix"
            label={t('summary.draft')}
            isDisabled={isDisabled}
            onPress={() => void insertDraft()}
          />
        }
      />
      <TextField
        multiline
        isLabelHidden
        label={t('summary.title')}
        placeholder={t('summary.placeholder')}
        maxLength={LIMITS.summaryLength}
        editable={!isDisabled}
        value={field.text}
        error={field.isUnsaved ? t('summary.notSaved') : null}
        onChangeText={(text) => void field.storeText(text)}
      />
    </View>
  );
}
