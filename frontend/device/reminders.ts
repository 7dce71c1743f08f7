import * as Notifications from "expo-notifications";
import type { Reminder } from "@/utils/reminders";

const CHANNEL_ID = "departures";

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

interface Options {
  /** The name under which Android's settings list the reminders. */
  channel: string;
  /** Asks for the permission first. */
  ask: boolean;
}

async function replace(reminders: readonly Reminder[], { channel, ask }: Options): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0) return;
  // Android 13 shows its question only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channel,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await (ask ? Notifications.requestPermissionsAsync() : Notifications.getPermissionsAsync());
  if (!granted) return;
  for (const { bookingId, at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { bookingId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  }
}

let lastChange: Promise<void> = Promise.resolve();

/** Makes these the only reminders. Changes take turns, so a slow one cannot bring back what a later one dropped. */
export function setReminders(reminders: readonly Reminder[], options: Options): Promise<void> {
  const change = (): Promise<void> => replace(reminders, options);
  lastChange = lastChange.then(change, change);
  return lastChange;
}

/** Reports each tapped reminder, also the one that launched the app. Returns a function that stops it. */
export function onReminderTapped(listener: (bookingId: string) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null): void => {
    const bookingId = response?.notification.request.content.data?.bookingId;
    if (typeof bookingId !== "string") return;
    Notifications.clearLastNotificationResponse();
    listener(bookingId);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
