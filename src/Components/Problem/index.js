export { Answer } from './Answer';
export { MathText } from './MathText';
export { Player } from './Player';
export { ProblemView } from './ProblemView';
export { Sprig } from './Sprig';
export { Steps } from './Steps';
