import { useReminders } from './reminders-context';

/** Returns the function to call after saving a record that has a reminder. It never rejects. */
export function useRequestReminderPermission(): () => Promise<void> {
  return useReminders().requestPermission;
}
