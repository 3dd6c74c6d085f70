import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVerdictHint } from '@/domain/verdictHint';
import type { MeasurementTemplate } from '@/shared/api/types';
import { FieldError } from '@/shared/components/FieldError';
import { Icon } from '@/shared/components/Icon';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { verdictAppearances } from '@/shared/components/statusAppearances';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { createStyles } from '@/shared/theme/createStyles';

import { getFindingFields } from './findingForm';
import type { FindingFormValues } from './findingForm';
import { useFindingField } from './useFindingField';
import type { FindingControl } from './useFindingField';

const VERDICTS = ['confirmed', 'rejected'] as const;

interface VerdictFieldProps {
  control: FindingControl;
  templates: MeasurementTemplate[];
}

export function VerdictField({ control, templates }: VerdictFieldProps): ReactElement {
  const { t } = useTranslation('finding');
  const { value, onChange, error } = useFindingField(control, 'draftVerdict');
  return (
    <>
      <FieldError message={error} isCentered />
      <VerdictHintLine control={control} templates={templates} />
      <SegmentedControl
        label={t('verdict.label')}
        options={VERDICTS.map((verdict) => ({
          value: verdict,
          label: t(`verdict.${verdict}`),
          ...verdictAppearances[verdict],
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

function VerdictHintLine({ control, templates }: VerdictFieldProps): ReactNode {
  const { t } = useTranslation('finding');
  const styles = useStyles();
  const hint = useWatch({
    control,
    compute: (values: FindingFormValues) =>
      getVerdictHint({ templates, ...getFindingFields(templates, values) }),
  });
  const message = hint && t(`hints.${hint}`);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="status" style={styles.hint}>
      <Icon name="alert" size={18} tone="amber" />
      <Text variant="caption" weight="medium" tone="amber" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  hint: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  message: { flexShrink: 1 },
}));
