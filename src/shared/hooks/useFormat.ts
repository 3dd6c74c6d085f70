import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { createFormatter, type Formatter } from '../utils/createFormatter';

/** Returns the format functions for the current language and the device clock. */
export function useFormat(): Formatter {
  const { i18n } = useTranslation();
  const { clock } = useServices().device;
  return useMemo(() => createFormatter(i18n, clock), [i18n, clock]);
}
