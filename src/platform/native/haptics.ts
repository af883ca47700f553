import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '../Haptics';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  impact: HapticFeedbackTypes.impactMedium,
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]),
};
