import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { alertText } from '@/domain/alertText';
import { addDays, koreaDay } from '@/domain/koreaTime';
import { reminderTime } from '@/domain/tournament';
import { LocalNotifier } from '@/lib/notifier/localNotifier';
import { accountStorage } from '@/lib/offline/storage';
import { currentAccount } from '@/lib/session';

import { as, openApp } from './support/app';
import { tournamentFields } from '../support/tournament';

const FAN = `fan-${Platform.OS}`;
const curator = as('curator');
const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
const cancel = Notifications.cancelScheduledNotificationAsync;
const inDays = (count) => addDays(koreaDay(Date.now()), count);
const permit = (granted) =>
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted, canAskAgain: false });

const closing = (subject, deadline) =>
  alertText({ kind: 'entryClosing', subject, targetId: '', deadline }, 'en');
/** The texts of the notifications that were shown at once. */
const shown = () =>
  schedule.mock.calls.filter(([{ trigger }]) => !trigger.date).map(([{ content }]) => content.body);
// Registered once, as the app's modules load.
const [[{ handleNotification }]] = jest.mocked(Notifications.setNotificationHandler).mock.calls;

let fanId;
beforeEach(async () => {
  permit(true);
  fanId = (await as(FAN)('PATCH', '/me', { nickname: '관중' })).id;
  const { items } = await as(FAN)('GET', '/notifications');
  if (items[0]) await as(FAN)('POST', '/notifications/read', { upTo: items[0].id });
});

const publish = async (daysLeft, name) =>
  (await curator('POST', '/tournaments', tournamentFields(Date, daysLeft, { name }))).id;

/** Following this late makes the server alert at once. */
const causeAlert = (id) => as(FAN)('PUT', `/tournaments/${id}/follow`);

async function followTournament(daysLeft, name) {
  const id = await publish(daysLeft, name);
  await openApp(FAN, `/tournament/${id}`);
  fireEvent.press(await screen.findByText('Follow'));
  return id;
}

it('acceptance check 8: the device is set to ring at 09:00 in Korea three days before entry closes, and follows the deadline', async () => {
  const id = await followTournament(10, '봄 대회');
  const expectRing = (deadline, ringDay) =>
    waitFor(() =>
      expect(schedule).toHaveBeenCalledWith({
        identifier: `entry:${id}:${deadline}`,
        content: { body: closing('봄 대회', deadline), data: { link: `/tournament/${id}` } },
        trigger: { type: 'date', date: Date.parse(`${ringDay}T09:00:00+09:00`), channelId: 'alerts' },
      }),
    );
  await expectRing(inDays(10), inDays(7));

  await curator('PATCH', `/tournaments/${id}`, { entryEnd: inDays(20) });
  await expectRing(inDays(20), inDays(17));
  expect(cancel).toHaveBeenCalledWith(`entry:${id}:${inDays(10)}`);

  await curator('PATCH', `/tournaments/${id}`, { published: false });
  await waitFor(() => expect(cancel).toHaveBeenCalledWith(`entry:${id}:${inDays(20)}`));
});

it('cancels the reminder on unfollowing', async () => {
  const id = await followTournament(10, '여름 대회');
  await waitFor(() =>
    expect(schedule).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: `entry:${id}:${inDays(10)}` }),
    ),
  );
  fireEvent.press(await screen.findByText('Unfollow'));
  await waitFor(() => expect(cancel).toHaveBeenCalledWith(`entry:${id}:${inDays(10)}`));
});

it('alerts only in the app when permission is refused', async () => {
  permit(false);
  await followTournament(2, '가을 대회');
  expect(await screen.findByText(closing('가을 대회', inDays(2)))).toBeOnTheScreen();
  expect(schedule).not.toHaveBeenCalled();
});

describe('while the app is open', () => {
  it('shows a banner, which on Android needs a sound and a channel of high importance', async () => {
    await followTournament(2, '배너 대회');
    await waitFor(() => expect(shown()).toEqual([closing('배너 대회', inDays(2))]));

    const isAndroid = Platform.OS === 'android';
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: isAndroid });
    const importances = jest
      .mocked(Notifications.setNotificationChannelAsync)
      .mock.calls.map(([, { importance }]) => importance);
    expect([...new Set(importances)]).toEqual(isAndroid ? [Notifications.AndroidImportance.HIGH] : []);
    expect(screen.queryByText(closing('배너 대회', inDays(2)))).toBeNull();
  });

  if (Platform.OS === 'android') {
    const openChannel = jest.mocked(Notifications.setNotificationChannelAsync);
    afterEach(() => void openChannel.mockResolvedValue(null));

    it('shows a toast where the channel is too quiet for a banner', async () => {
      openChannel.mockResolvedValue({ importance: Notifications.AndroidImportance.DEFAULT });
      await followTournament(2, '조용한 대회');
      expect(await screen.findByText(closing('조용한 대회', inDays(2)))).toBeOnTheScreen();
    });
  }
});

it("rings a reminder once: the server's alert of it is not shown again, and the next alert is", async () => {
  const [rung, next] = [await publish(2, '울린 대회'), await publish(2, '다음 대회')];
  const deadline = inDays(2);
  // The phone set the reminder on an earlier day, and rang it with the app closed.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(reminderTime(deadline) - 1);
  await new LocalNotifier(accountStorage(fanId)).schedule({
    id: `entry:${rung}:${deadline}`,
    at: reminderTime(deadline),
    message: { kind: 'entryClosing', subject: '울린 대회', targetId: rung, deadline },
  });
  clock.mockRestore();
  expect(schedule).toHaveBeenCalledTimes(1);
  await causeAlert(rung);
  await causeAlert(next);

  await openApp(FAN, '/me');
  await waitFor(() => expect(shown()).toEqual([closing('다음 대회', deadline)]));
  expect(cancel).toHaveBeenCalledWith(`entry:${rung}:${deadline}`);
});

describe('a tap on a notification', () => {
  const tapFor = (id) => ({
    notification: { request: { content: { data: { link: `/tournament/${id}` } } } },
  });

  it('that starts the app opens its page, once, with Home behind it', async () => {
    const id = await publish(10, '시작 대회');
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapFor(id));
    await openApp(FAN);

    expect(await screen.findByText('시작 대회')).toBeOnTheScreen();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    fireEvent.press(screen.getByLabelText('Back'));
    expect(await screen.findByText('Create or join a team')).toBeOnTheScreen();
  });

  it('opens its page in the running app', async () => {
    const id = await publish(10, '도중 대회');
    await openApp(FAN);
    await screen.findByText('Create or join a team');
    const [listener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
    act(() => listener(tapFor(id)));
    expect(await screen.findByText('도중 대회')).toBeOnTheScreen();
  });
});

it('on waking from the background, tells what it missed without waiting for its dead socket', async () => {
  const id = await publish(2, '잠든 대회');
  await openApp(FAN);
  await screen.findByText('Create or join a team');
  const { live } = currentAccount.get();
  await waitFor(() => expect(live.isConnected).toBe(true));
  const changeState = (state) => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (event === 'change') listener(state);
  };

  changeState('background');
  // A suspended app's socket stays open, and hears nothing.
  const missed = new Promise(
    (resolve) => (live.socket.onmessage = ({ data }) => data.includes('alerts') && resolve()),
  );
  await causeAlert(id);
  await missed;
  expect(shown()).toEqual([]);

  changeState('active');
  // Well before the heartbeat would notice.
  await waitFor(() => expect(shown()).toEqual([closing('잠든 대회', inDays(2))]), { timeout: 10_000 });
});
