import { useLocalReminders } from "@/hooks/use-local-reminders";

/** A component of its own, so that the hook's state changes do not render the navigator again. */
export function LocalReminders() {
  useLocalReminders();
  return null;
}
