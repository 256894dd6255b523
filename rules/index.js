export { ANSWER_FORMS, markAnswer, matchMistake } from './answers/markAnswer.js';
export * from './answers/padEntry.js';
export * from './answers/readNumber.js';
export * from './slots.js';
