import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
