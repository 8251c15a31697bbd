import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { createFeedbackService } from './feedback';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('../../assets/sounds/chime.wav', () => 1);

const player = { play: jest.fn(), seekTo: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockReturnValue(player);
});

test('plays the system haptic for an effect', () => {
  createFeedbackService().playHaptic('error');

  expect(trigger).toHaveBeenCalledWith('notificationError');
});

test.each([
  ['ios', 'note', [0]],
  ['ios', 'warning', [0, 700]],
  ['ios', 'zero', [0, 700, 700]],
  ['android', 'note', [0, 400]],
  ['android', 'warning', [0, 400, 300, 400]],
  ['android', 'zero', [0, 400, 300, 400, 300, 400]],
])('on %s the %s cue vibrates as %j', (platform, cue, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createFeedbackService().vibrateCue(cue);

  expect(Vibration.vibrate).toHaveBeenCalledWith(expected);
});

test('the chime plays in silent mode and mixes with other audio', async () => {
  createFeedbackService().playChime();

  await waitFor(() => expect(player.play).toHaveBeenCalled());
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a second chime rewinds the same player', async () => {
  const feedback = createFeedbackService();

  feedback.playChime();
  feedback.playChime();

  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(2));
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo).toHaveBeenCalledWith(0);
});

test('a playback failure is logged, not thrown', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  setAudioModeAsync.mockRejectedValueOnce(new Error('session is busy'));

  createFeedbackService().playChime();

  await waitFor(() => expect(warn).toHaveBeenCalled());
});
