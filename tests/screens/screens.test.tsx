import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { deviceStorage } from '@/lib/offline/storage';
import { dropQuestion } from '@/lib/question';
import { startApp } from '@/lib/session';
import { showToast } from '@/lib/toast';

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
  await openApp('captain', '/rankings?division=all');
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
  const [lastMatch] = (await captain('GET', `/teams/${teamId}/history`)).items;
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
    ['/match/played', 'Opponent'],
    [`/match/${lastMatch.matchId}`, 'Report this match'],
    [`/match/${lastMatch.matchId}/players`, 'Players'],
    [`/report?teamId=${teamId}`, 'Send report'],
    ['/privacy', /14/],
  ]) {
    act(() => router.navigate(path));
    expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  }
});

it("renders the curator's screens", async () => {
  const { teamId } = await captainsTeam();
  const [{ matchId }] = (await captain('GET', `/teams/${teamId}/history`)).items;
  await openApp('curator', '/curator/disputes');
  expect(await screen.findAllByTestId('review-item')).not.toHaveLength(0);

  for (const [path, text] of [
    ['/curator/tournament', 'Entry closes'],
    [`/curator/team/${teamId}`, 'Reset name'],
    [`/match/${matchId}/correct`, 'Now recorded as'],
    [`/match/${matchId}/void`, /different score|will change/],
  ]) {
    act(() => router.navigate(path));
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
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

it("has a screen reader say a form's errors, and a toast", async () => {
  await openApp('captain', '/team/new');
  fireEvent.press(await screen.findByTestId('submit'));
  await screen.findByText('Check the marked fields.');
  act(() => showToast('Saved'));

  const spoken = () =>
    jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
  await waitFor(() =>
    expect(spoken()).toEqual(
      expect.arrayContaining(['Team name must be 2 to 20 characters.', 'Check the marked fields.', 'Saved']),
    ),
  );
});

it('shields the spot that was tapped, for a moment', async () => {
  await openApp('captain', '/me');
  fireEvent.press(await screen.findByText('Delete account'), { nativeEvent: { pageX: 200, pageY: 700 } });
  const shields = () => screen.queryAllByTestId('tap-shield', { includeHiddenElements: true });
  await screen.findByTestId('go-ahead');
  // One is over the screen, and one over the sheet that has opened.
  expect(shields()).toHaveLength(2);
  await waitFor(() => expect(shields()).toHaveLength(0));
  act(dropQuestion);
});

it("opens a link's page after sign-in", async () => {
  const { teamId } = await captainsTeam();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`volleyrank://team/${teamId}`);
  await openApp(undefined, `/team/${teamId}`);
  await screen.findByTestId('contact-input');

  await deviceStorage.write('session', JSON.parse(process.env.STAND_IN).sessions.captain);
  await startApp();
  expect(await screen.findByText('Roster')).toBeOnTheScreen();
});
