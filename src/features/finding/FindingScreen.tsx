import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { InspectionPlaceholder } from '@/shared/components/InspectionPlaceholder';
import { useInspection } from '@/shared/hooks/useInspection';

import { FindingEditor } from './FindingEditor';
import { useOpenedFinding } from './useOpenedFinding';

export function FindingScreen({ route }: ScreenProps<'Finding'>): ReactElement {
  const { inspectionId, findingId } = route.params;
  const findingQuery = useOpenedFinding(inspectionId, findingId);
  // The editor's parts read slices of this query, and must not render before it has data.
  const inspectionQuery = useInspection(inspectionId, ({ id }) => id);

  if (!findingQuery.data) return <InspectionPlaceholder query={findingQuery} />;
  if (!inspectionQuery.data) return <InspectionPlaceholder query={inspectionQuery} />;
  return <FindingEditor key={findingId} {...findingQuery.data} />;
}
