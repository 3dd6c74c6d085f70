import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';
import type { Language } from '@/shared/i18n/createI18n';
import type { Appearance } from '@/shared/theme/ThemeProvider';
import type { SettingsState } from '@/store/settingsStore';

const LANGUAGES = ['en', 'ru'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface SettingChoice<Value extends string> {
  label: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function useUpdateSettings(): (choices: Parameters<SettingsState['updateSettings']>[0]) => void {
  const services = useServices();
  return (choices) => {
    services.settings
      .getState()
      .updateSettings(choices)
      .catch((error: unknown) => showWriteFailure(services, error));
  };
}

export function useLanguageChoice(): SettingChoice<Language> {
  const { t } = useTranslation(['profile', 'common']);
  const updateSettings = useUpdateSettings();
  return {
    label: t('language'),
    options: LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) })),
    value: useStore(useServices().settings, (state) => state.language),
    onChange: (language) => updateSettings({ language }),
  };
}

export function useAppearanceChoice(): SettingChoice<Appearance> {
  const { t } = useTranslation('profile');
  const updateSettings = useUpdateSettings();
  return {
    label: t('appearance'),
    options: APPEARANCES.map((value) => ({
      value,
      label: t(`appearances.${value}.label`),
      description: t(`appearances.${value}.description`),
    })),
    value: useStore(useServices().settings, (state) => state.appearance),
    onChange: (appearance) => updateSettings({ appearance }),
  };
}
