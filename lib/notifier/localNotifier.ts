import { router } from 'expo-router';

import { reminderId, type AlertMessage, type Notifier, type Reminder } from '@/domain/alerts';
import { alertText } from '@/domain/alertText';
import { language } from '@/store/language';

import { READ_KEYS, type DeviceStorage } from '../offline/storage';
import { showToast } from '../toast';
import { alertLink } from './alertLink';
import { device } from './device';

const REMINDER_KEYS = 'reminder:';

interface StoredReminder extends Reminder {
  /** False when permission was refused or the time had passed, so that only the server's alert will tell. */
  isOnDevice: boolean;
}

const present = (message: AlertMessage): { text: string; link: string } => ({
  text: alertText(message, language.get()),
  link: alertLink(message) ?? '/alerts',
});

/** The phone's `Notifier`: system notifications where they are permitted, and otherwise in the app alone. */
export class LocalNotifier implements Notifier {
  constructor(private readonly storage: DeviceStorage) {}

  async schedule(reminder: Reminder): Promise<void> {
    const { id, at, message } = reminder;
    if (at <= Date.now()) return;
    // Scheduling an id again replaces it, which keeps up with a renamed tournament or a new language.
    const isOnDevice = await device.show({ id, at, ...present(message) });
    await this.storage.write(REMINDER_KEYS + id, { ...reminder, isOnDevice }, [READ_KEYS]);
  }

  async cancel(id: string): Promise<void> {
    await device.cancel(id);
    await this.storage.remove([REMINDER_KEYS + id]);
  }

  async notify(message: AlertMessage): Promise<void> {
    const reminder = await this.storage.read<StoredReminder>(REMINDER_KEYS + reminderId(message));
    if (reminder) await this.cancel(reminder.id);
    const hasRung = reminder?.isOnDevice && reminder.at <= Date.now();
    if (hasRung) return;

    const { text, link } = present(message);
    if (!(await device.show({ text, link }))) showToast(text, () => router.push(link));
  }

  /** Makes the stored reminders match these: the rest are cancelled. */
  async keepOnly(wanted: readonly Reminder[]): Promise<void> {
    for (const { id } of await this.storage.readAll<StoredReminder>(REMINDER_KEYS)) {
      if (!wanted.some((reminder) => reminder.id === id)) await this.cancel(id);
    }
    for (const reminder of wanted) await this.schedule(reminder);
  }
}
