import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Inspection } from '@/domain/inspection';
import { LIMITS } from '@/domain/limits';
import { Button } from '@/shared/components/Button';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { TextField } from '@/shared/components/TextField';

import { useSummaryDraft } from './useSummaryDraft';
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
  const insertDraft = useSummaryDraft(inspection, field, isDisabled);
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
        numberOfLines={7}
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
