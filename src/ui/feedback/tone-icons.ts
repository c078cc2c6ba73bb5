import type { IconName } from '../primitives/icon-symbols';
import type { Tone } from '../theme/tone';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'checkCircle',
  warning: 'warning',
  error: 'error',
};
