import { beforeEach, expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { addDays, koreaDay } from '@/domain/koreaTime';
import { LocalNotifier } from '@/lib/notifier/localNotifier';
import { accountStorage } from '@/lib/offline/storage';

import { as, openApp } from './support/app';
import { tournamentFields } from '../support/tournament';

const FAN = `fan-${Platform.OS}`;
const curator = as('curator');
const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
const cancel = Notifications.cancelScheduledNotificationAsync;
const inDays = (count) => addDays(koreaDay(Date.now()), count);
const permit = (granted) =>
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted, canAskAgain: false });

beforeEach(() => void permit(true));

async function followTournament(daysLeft, name) {
  await as(FAN)('PATCH', '/me', { nickname: '관중' });
  const { id } = await curator('POST', '/tournaments', tournamentFields(Date, daysLeft, { name }));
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
        content: { body: `Entry for 봄 대회 closes on ${deadline}.`, data: { link: `/tournament/${id}` } },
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
  expect(await screen.findByText(`Entry for 가을 대회 closes on ${inDays(2)}.`)).toBeOnTheScreen();
  expect(schedule).not.toHaveBeenCalled();
});

it("does not repeat the server's alert of a deadline that the device has rung for", async () => {
  const notifier = new LocalNotifier(accountStorage('someone'));
  const message = { kind: 'entryClosing', subject: '겨울 대회', targetId: 'a', deadline: '2030-01-04' };
  await notifier.schedule({ id: 'entry:a:2030-01-04', at: Date.now() + 60_000, message });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  await notifier.notify(message);
  clock.mockRestore();
  expect(schedule).toHaveBeenCalledTimes(1);

  await notifier.notify({ ...message, targetId: 'b' });
  expect(schedule).toHaveBeenLastCalledWith(expect.objectContaining({ trigger: { channelId: 'alerts' } }));
});
