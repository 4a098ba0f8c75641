import { reminderId, type AlertMessage, type Reminder } from '@/domain/alerts';
import { serial } from '@/domain/serial';
import { reminderTime } from '@/domain/tournament';
import type { TournamentBrief } from '@/types/tournaments';

import { device } from './device';
import { LocalNotifier } from './localNotifier';
import { resources } from '../api/resources';
import type { Reads } from '../offline/reads';
import type { DeviceStorage } from '../offline/storage';

const LAST_TOLD_KEY = 'lastAlertTold';
/** After a long absence the inbox has the rest. */
const MAX_TOLD_AT_ONCE = 3;

function reminderFor({ id, name, entryEnd }: TournamentBrief): Reminder {
  const message: AlertMessage = { kind: 'entryClosing', subject: name, targetId: id, deadline: entryEnd };
  return { id: reminderId(message), at: reminderTime(entryEnd), message };
}

/** Hands the server's alerts to the `Notifier`, and keeps a reminder for each followed deadline. */
export class AlertFeed {
  private readonly notifier: LocalNotifier;
  private readonly inTurn = serial();
  private readonly stops: (() => void)[] = [];
  private lastTold = 0;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly reads: Reads,
  ) {
    this.notifier = new LocalNotifier(storage);
  }

  start(): void {
    for (const resource of [resources.alerts(), resources.followed()]) {
      this.stops.push(
        this.reads.watch(resource),
        this.reads.signal<unknown>(resource).subscribe(() => this.update()),
      );
    }
  }

  /** Asked when there is a reason to want alerts, not at start-up. */
  askPermission(): void {
    device.askPermission().then(
      () => this.update(),
      () => undefined,
    );
  }

  /** Cancels the reminders too: they were this account's. */
  stop(): Promise<void> {
    for (const stop of this.stops.splice(0)) stop();
    return this.inTurn(() => this.notifier.keepOnly([])).catch(() => undefined);
  }

  /** If the system's notifications fail, the inbox still has every alert. */
  private update(): void {
    this.inTurn(() => this.catchUp()).catch(() => undefined);
  }

  private async catchUp(): Promise<void> {
    if (this.stops.length === 0) return;
    const alerts = this.reads.signal(resources.alerts()).get().data?.items ?? [];
    const followed = this.reads.signal(resources.followed()).get().data?.items;

    this.lastTold = Math.max(this.lastTold, (await this.storage.read<number>(LAST_TOLD_KEY)) ?? 0);
    const untold = alerts.filter((alert) => alert.id > this.lastTold && !alert.read);
    if (untold[0]) await this.storage.write(LAST_TOLD_KEY, (this.lastTold = untold[0].id));
    for (const alert of untold.slice(0, MAX_TOLD_AT_ONCE).reverse()) await this.notifier.notify(alert);

    const told = new Set(alerts.map(reminderId));
    if (followed) await this.notifier.keepOnly(followed.map(reminderFor).filter(({ id }) => !told.has(id)));
  }
}
