import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const AWAKE_TAG = 'stillness';
const CHIME_RELEASE_MS = 5_000;

// The timer is still of use on a device that refuses any of these.
const ignore = (): void => {};

/** Keeps the screen on until the returned function is called. */
export function holdScreenAwake(): () => void {
  const held = activateKeepAwakeAsync(AWAKE_TAG);
  held.catch(ignore);
  return () => void held.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(ignore);
}

async function playChime(): Promise<void> {
  // The user started this timer and may have their eyes shut, so it sounds in silent mode too.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: false,
  });
  const player = createAudioPlayer(require('../../assets/chime.wav'));
  player.play();
  setTimeout(() => player.remove(), CHIME_RELEASE_MS);
}

export function signalTimeUp(): void {
  playChime().catch(ignore);
  impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}
