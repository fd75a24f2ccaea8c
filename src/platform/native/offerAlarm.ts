import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

const SOUNDS = { offer: require('../../../assets/sounds/offer.wav') };
const VIBRATION_PATTERN_MS = [0, 600, 1400];

// An offer must be heard in silent mode. The call is asynchronous, so it precedes the first offer.
// Android plays in silent mode by default, and there the call would also turn the speakerphone on.
if (Platform.OS === 'ios') {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
}

export function startOfferAlarm(): () => void {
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
