// A browser cannot schedule a notification for a time when its page is closed.
import type * as Phone from "./reminders";

export const setReminders: typeof Phone.setReminders = () => Promise.resolve();

export const onReminderTapped: typeof Phone.onReminderTapped = () => () => undefined;
