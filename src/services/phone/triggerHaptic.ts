import { trigger } from 'react-native-haptic-feedback';
import type { Device } from '../device/types';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
} as const;

export const triggerHaptic: Device['triggerHaptic'] = strength =>
  trigger(FEEDBACK_TYPES[strength]);
