import { z } from 'zod/v3';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { KeyValueRepository } from '@/database/keyValueRepository';

const SETTINGS_KEY = 'settings';

/** Only what the user has chosen is stored, so the rest keeps following the phone. */
const choicesSchema = z.object({
  language: z.enum(['en', 'ru']).optional(),
  appearance: z.enum(['system', 'light', 'dark']).optional(),
});

type Choices = z.infer<typeof choicesSchema>;

export interface SettingsState extends Required<Choices> {
  loadSettings(): Promise<void>;
  updateSettings(choices: Choices): Promise<void>;
}

export function createSettingsStore(
  keyValues: KeyValueRepository,
  phoneLanguageCode: string | null,
): StoreApi<SettingsState> {
  let storedChoices: Choices = {};

  return createStore<SettingsState>((set) => ({
    language: phoneLanguageCode === 'ru' ? 'ru' : 'en',
    appearance: 'system',

    async loadSettings() {
      storedChoices = (await keyValues.getValue(SETTINGS_KEY, choicesSchema)) ?? {};
      set(storedChoices);
    },

    async updateSettings(choices) {
      storedChoices = { ...storedChoices, ...choices };
      set(choices);
      await keyValues.setValue(SETTINGS_KEY, storedChoices);
    },
  }));
}
