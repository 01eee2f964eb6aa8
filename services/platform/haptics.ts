import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function signalDestruction(): void {
  // Not every device can vibrate.
  notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
}
