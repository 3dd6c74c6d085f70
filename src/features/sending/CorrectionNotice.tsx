import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/Banner';
import { useInspection } from '@/shared/hooks/useInspection';

/** Repeats, on a correction, accounting's reason for refusing the inspection that it replaces. */
export function CorrectionNotice({ refusedId }: { refusedId: string }): ReactNode {
  const { t } = useTranslation('sending');
  const delivery = useInspection(refusedId, (refused) => refused.delivery).data;
  if (delivery?.state !== 'refused') return null;
  return (
    <Banner
      tone="amber"
      icon="file-edit-outline"
      title={t('refusal.correctionTitle')}
      message={delivery.refusalText || t('refusal.noReason')}
    />
  );
}
