import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { as, openApp } from './support/app';

const captain = as('captain');
const captainsTeam = async () => (await captain('GET', '/me')).memberships[0];

it('opens on Sign-in, in Korean', async () => {
  await openApp(undefined, '/', 'ko');
  expect(await screen.findByTestId('contact-input')).toBeOnTheScreen();
  expect(screen.getByTestId('send-code')).toHaveTextContent('인증번호 받기');
});

it("saves a first profile through the platform's picker, and reaches Home", async () => {
  await openApp(`new-${Platform.OS}`);
  fireEvent.changeText(await screen.findByLabelText('Nickname'), '세터왕');
  // On iOS the wheel is in a sheet that the field opens.
  if (Platform.OS === 'ios') fireEvent.press(screen.getByLabelText('Province: Choose'));
  fireEvent(screen.UNSAFE_getByProps({ prompt: 'Province' }), 'valueChange', '36');
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Create or join a team')).toBeOnTheScreen();
});

it("shows the server's ranking, with my team pinned", async () => {
  const [{ rows }, { teamName }] = [await captain('GET', '/rankings?limit=1'), await captainsTeam()];
  await openApp('captain', '/rankings');
  expect((await screen.findAllByTestId('ranking-row'))[0]).toHaveAccessibleName(
    new RegExp(`^Rank 1, ${rows[0].name}`),
  );
  fireEvent.changeText(screen.getByTestId('team-search'), '없는팀');
  expect(screen.getByTestId('pinned-team')).toHaveTextContent(teamName, { exact: false });
});

it('renders every other screen with its data', async () => {
  const { teamId } = await captainsTeam();
  const { awaiting } = await captain('GET', '/home');
  const offerFor = (step) => awaiting.find((offer) => offer.awaits === step).id;
  const [tournament] = (await captain('GET', '/tournaments')).items;
  await openApp('captain');
  expect(await screen.findByText('Next match')).toBeOnTheScreen();

  for (const [path, text] of [
    ['/matches', 'Recommended'],
    ['/tournaments', /^Entry until/],
    ['/me', 'Confirmed'],
    [`/team/${teamId}`, 'Roster'],
    [`/team/${teamId}/history`, 'Set bonus'],
    [`/team/${teamId}/insights`, 'Score over time'],
    [`/team/${teamId}/edit`, 'Approve'],
    ['/team/new', 'Team name'],
    ['/team/find', /^Open your team/],
    ['/match/new', 'Post offer'],
    [`/match/${offerFor('book')}`, 'Book'],
    [`/match/${offerFor('enterResult')}/result`, 'Send result'],
    [`/match/${offerFor('answerResult')}/result`, 'Dispute'],
    [`/tournament/${tournament.id}`, 'Entry period'],
    ['/alerts', /proposed a match/],
    ['/profile', 'Years played'],
  ]) {
    act(() => router.navigate(path));
    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  }
});

it("renders the curator's screens", async () => {
  await openApp('curator', '/curator/disputes');
  expect(await screen.findByText('Disputed')).toBeOnTheScreen();
  act(() => router.navigate('/curator/tournament'));
  expect(await screen.findByText('Entry closes')).toBeOnTheScreen();
});

it('offers to open Settings when photo permission is refused', async () => {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp('captain', `/team/${(await captainsTeam()).teamId}/edit`);

  fireEvent.press(await screen.findByText('Change logo'));
  const settings = await screen.findByText('Open settings');
  await act(async () => fireEvent.press(settings));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
