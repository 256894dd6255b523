/** Headless Chromium has no voice. This gives it a silent one, and returns what has been said. */
export async function installVoice(page) {
  await page.addInitScript(() => {
    const voice = { voiceURI: 'silent', name: 'Silent', lang: 'en-US', localService: true };
    globalThis.spoken = [];
    globalThis.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => [voice];
    speechSynthesis.speak = ({ text }) => globalThis.spoken.push(text);
  });
  return () => page.evaluate(() => globalThis.spoken);
}
