import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/shared/components/Button';

import { useSavePdf } from './useSavePdf';

interface SavePdfButtonProps {
  inspectionId: string;
  style?: StyleProp<ViewStyle>;
}

export function SavePdfButton({ inspectionId, style }: SavePdfButtonProps): ReactElement {
  const { t } = useTranslation('report');
  const { savePdf, isSaving } = useSavePdf(inspectionId);
  return (
    <Button
      icon="file-pdf-box"
      label={t('savePdf')}
      isLoading={isSaving}
      onPress={savePdf}
      style={style}
    />
  );
}
