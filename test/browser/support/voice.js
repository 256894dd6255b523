/** Headless Chromium has no voice. This gives it a silent one, so that the speaker button shows. */
export async function installVoice(page) {
  await page.addInitScript(() => {
    const voice = { voiceURI: 'silent', name: 'Silent', lang: 'en-US', localService: true };
    globalThis.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => [voice];
    speechSynthesis.speak = () => {};
  });
}
