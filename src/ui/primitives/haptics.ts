import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playResultHaptic(result: 'success' | 'error'): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(result === 'success' ? Success : Error);
}
