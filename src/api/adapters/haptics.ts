import {NotificationFeedbackType, notificationAsync} from 'expo-haptics';

import {ignoreError} from '../errors';
import type {Haptics} from '../types';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback: kind => {
    notificationAsync(FEEDBACK_TYPES[kind]).catch(ignoreError);
  },
};
