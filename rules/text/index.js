export { parseMathText } from './parseMathText.js';
export { toSpeech } from './toSpeech.js';
