import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/hooks/useFormat';

import type { ReportLocale } from './model/ReportLocale';

export function useReportLocale(): ReportLocale {
  const { t, i18n } = useTranslation(['report', 'inspection', 'common']);
  const format = useFormat();
  const { language } = i18n;
  return useMemo(() => ({ language, t, format }), [language, t, format]);
}
