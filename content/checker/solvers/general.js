import { evaluate, onPrompt } from './reading.js';

export default [onPrompt(/^(.+) = \?$/, ({ match }) => evaluate(match[1]))];
