import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** A device without a vibration motor rejects, which is not worth reporting. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playSelectionHaptic(): void {
  ignoreRejection(selectionAsync());
}

export function playSaveHaptic(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Success));
}

export function playDeletionHaptic(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Warning));
}
