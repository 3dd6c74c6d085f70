import type { Page } from '@playwright/test';
import type { TOptions } from 'i18next';

declare global {
  interface Window {
    /** The key and options from which each text was translated. */
    translationSources?: Map<string, { key: string; options: TOptions }>;
  }
}

/** Starts recording the sources that `translateDialogs` needs. */
export async function recordTranslations(page: Page) {
  await page.evaluate(() => {
    const { i18n } = window.wheeltapDev.services;
    const sources = (window.translationSources = new Map());
    i18n.use({
      type: 'postProcessor',
      name: 'recordSource',
      process(text: string, key: string, options: TOptions) {
        sources.set(text, { key, options });
        return text;
      },
    });
    i18n.options.postProcess = 'recordSource';
  });
}

/** A dialog holds finished texts, which a change of the language would leave as they are. */
export async function translateDialogs(page: Page) {
  await page.evaluate(() => {
    const { i18n, dialog } = window.wheeltapDev.services;
    const translate = i18n.t as (key: string, options: TOptions) => string;
    const queue = dialog.getState().queue.map((request) => {
      const texts = Object.entries(request.content).flatMap(([name, text]) => {
        const source = window.translationSources?.get(String(text));
        if (!source) return [];
        return [[name, translate(source.key, { ...source.options, lng: i18n.language })]];
      });
      return { ...request, content: { ...request.content, ...Object.fromEntries(texts) } };
    });
    dialog.setState({ queue });
  });
}
