import type { ColorName } from '../../constants/theme';
import type { IconName } from './Icon';

export const TONES = {
  neutral: { color: 'mutedText', background: 'raisedSurface', icon: 'information-circle-outline' },
  success: { color: 'successText', background: 'successTint', icon: 'checkmark-circle-outline' },
  warning: { color: 'accentText', background: 'accentTint', icon: 'alert-circle-outline' },
  danger: { color: 'dangerText', background: 'dangerTint', icon: 'warning-outline' },
} satisfies Record<string, { color: ColorName; background: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;
