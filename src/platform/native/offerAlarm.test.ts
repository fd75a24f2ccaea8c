import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { startOfferAlarm } from './offerAlarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let alarm;

beforeEach(() => {
  alarm = { isLooping: false, isVibrating: false, isReleased: false };
  const player = {
    play: () => (alarm.isLooping = player.loop),
    pause: () => (alarm.isLooping = false),
    remove: jest.fn(),
    release: () => (alarm.isReleased = true),
  };
  createAudioPlayer.mockReturnValue(player);
  jest.spyOn(Vibration, 'vibrate').mockImplementation((_, repeat) => (alarm.isVibrating = repeat));
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => (alarm.isVibrating = false));
});

it('repeats the sound and the vibration', () => {
  startOfferAlarm();

  expect(alarm).toEqual({ isLooping: true, isVibrating: true, isReleased: false });
});

it('ends the sound and the vibration when stopped', () => {
  const stopAlarm = startOfferAlarm();

  stopAlarm();

  expect(alarm).toEqual({ isLooping: false, isVibrating: false, isReleased: true });
});

it('enables playback in silent mode before the first offer, on iOS only', () => {
  expect(setAudioModeAsync.mock.calls.flat()).toMatchObject(
    Platform.OS === 'ios' ? [{ playsInSilentMode: true }] : [],
  );
});
