import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { logError } from '@/services/logging';

export function playCopyHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logHapticError);
}

export function playLimitHaptic(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(logHapticError);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(logHapticError);
}

/** A missing haptic never fails the action that it accompanies. */
function logHapticError(error: unknown): void {
  logError('Haptic feedback', error);
}
