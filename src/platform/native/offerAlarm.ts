import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

const SOUNDS = { offer: require('../../../assets/sounds/offer.wav') };
const VIBRATION_PATTERN_MS = [0, 600, 1400];

export function startOfferAlarm(): () => void {
  // A seller who is online must hear an offer over music and with the silent switch on.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer(SOUNDS.offer);
  player.loop = true;
  player.play();
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);

  return () => {
    Vibration.cancel();
    player.pause();
    player.remove();
    player.release();
  };
}
