import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import { useDescribeAction } from '../useDescribeAction';

export function DecisionSummaryCard({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement | null {
  const { t } = useTranslation(['inspection', 'common']);
  const describeAction = useDescribeAction();
  const { transferVerdict, car } = inspection;
  const summary = inspection.summary.trim();
  if (transferVerdict === null) return null;

  const action = describeAction(inspection, car.assignedRepairType);
  return (
    <Card style={{ gap: 4 }}>
      <Text variant="caption" tone="secondary">
        {t('decision.title')}
      </Text>
      <Text variant="heading" weight="bold">
        {t(`common:transferVerdicts.${transferVerdict}`)}
      </Text>
      {action !== null && <Text>{action}</Text>}
      {summary !== '' && <Text tone="secondary">{summary}</Text>}
    </Card>
  );
}
