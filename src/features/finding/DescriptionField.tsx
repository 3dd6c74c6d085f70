import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import { Card } from '@/shared/components/Card';
import { TextField } from '@/shared/components/TextField';

import { ScrollTarget } from './FormScrollView';
import { ReadOnlyText } from './ReadOnlyText';
import { useFindingField } from './useFindingField';
import type { FindingControl } from './useFindingField';

interface DescriptionFieldProps {
  control: FindingControl;
  isReadOnly: boolean;
}

export function DescriptionField({ control, isReadOnly }: DescriptionFieldProps): ReactElement {
  const { t } = useTranslation('finding');
  const { ref, value, onChange, error } = useFindingField(control, 'description');
  return (
    <ScrollTarget ref={ref}>
      <Card>
        {isReadOnly ? (
          <ReadOnlyText label={t('description.label')} text={value} />
        ) : (
          <TextField
            label={t('description.label')}
            placeholder={t('description.placeholder')}
            multiline
            maxLength={LIMITS.descriptionLength}
            value={value}
            onChangeText={onChange}
            error={error}
          />
        )}
      </Card>
    </ScrollTarget>
  );
}
