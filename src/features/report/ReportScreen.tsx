import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { BottomBar } from '@/shared/components/BottomBar';
import { InspectionPlaceholder } from '@/shared/components/InspectionPlaceholder';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';
import { useInspection } from '@/shared/hooks/useInspection';

import { CarNumberHeader } from './CarNumberHeader';
import { buildReport } from './model/buildReport';
import { ReportPreview } from './preview/ReportPreview';
import { SavePdfButton } from './SavePdfButton';
import { useReportLocale } from './useReportLocale';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { clock } = useServices().device;
  const inspector = useCurrentUser();
  const locale = useReportLocale();
  const query = useInspection(route.params.inspectionId);
  const inspection = query.data;
  if (!inspection) return <InspectionPlaceholder query={query} />;

  const report = buildReport({ inspection, inspector, createdAt: clock.getTime() }, locale);
  return (
    <Screen>
      <CarNumberHeader title={locale.t('screenTitle')} carNumber={inspection.car.number} />
      <ScrollContent>
        <ReportPreview report={report} />
      </ScrollContent>
      <BottomBar>
        <SavePdfButton inspectionId={inspection.id} />
      </BottomBar>
    </Screen>
  );
}
