import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { InspectionPlaceholder } from '@/shared/components/InspectionPlaceholder';
import { useInspection } from '@/shared/hooks/useInspection';

import { DecisionContent } from './DecisionContent';

export function DecisionScreen({ route }: ScreenProps<'Decision'>): ReactElement {
  const query = useInspection(route.params.inspectionId);
  if (!query.data) return <InspectionPlaceholder query={query} />;
  return <DecisionContent key={query.data.id} inspection={query.data} />;
}
