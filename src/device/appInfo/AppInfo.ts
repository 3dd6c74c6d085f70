import type { CountryCode } from 'libphonenumber-js';

export interface AppInfo {
  version: string;
  /** The phone's preferred ISO 639-1 language. */
  languageCode: string | null;
  /** The region of phone numbers typed without a country code. */
  phoneRegion: CountryCode;
}
