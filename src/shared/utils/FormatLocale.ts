import type { TFunction } from 'i18next';

import type { Language } from '../i18n/createI18n';

export interface FormatLocale {
  language: Language;
  t: TFunction<'common'>;
}
