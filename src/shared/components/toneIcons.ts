import type { Tone } from '../theme/palettes';
import type { IconName } from './Icon';

/** The icon of a banner or a dialog that names none. */
export const toneIcons: Record<Tone, IconName> = {
  green: 'check-circle',
  amber: 'alert',
  blue: 'information',
  red: 'alert-circle',
  grey: 'information-outline',
};
