import type { TFunction } from 'i18next';

import type { Formatter } from '@/shared/utils/createFormatter';

export interface ReportLocale {
  language: string;
  t: TFunction<['report', 'inspection', 'common']>;
  format: Formatter;
}
