import { toSpeech } from '@tenleaf/rules/text';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

// On an iPhone the app's own audio session is muted by the silent switch, and ends any music.
const MANNER = { language: 'en-US', rate: 0.9, useApplicationAudioSession: false };

async function findVoice() {
  if (Platform.OS !== 'web') return {};
  // A browser's own choice may be a remote voice, which would send the words to a third party.
  const voices = await getAvailableVoicesAsync().catch(() => []);
  const local = voices.filter(
    ({ localService, language }) => localService && language.startsWith('en'),
  );
  const american = local.filter(({ language }) => language === MANNER.language);
  const best = local.find((voice) => voice.isDefault) ?? american[0] ?? local[0];
  return best && { voice: best.identifier };
}

/** A reader of problem text, or null where there is no voice. Some browsers never answer. */
export async function openReader() {
  const voice = await findVoice();
  if (!voice) return null;
  const sayNext = (text) => speak(toSpeech(text), { ...MANNER, ...voice });
  return { sayNext, sayNow: (text) => stop().then(() => sayNext(text)), stop };
}
