import { fontSizes } from '@/theme';
import { answerText } from './answerText';
import { MathText } from './MathText';

/** The right answer, or another `value`, with the problem's unit and any words before it. */
export function Answer({ problem, value, prefix = '', size = fontSizes.body, ...mathText }) {
  return (
    <MathText text={`${prefix.trim()} ${answerText(problem, value)}`} size={size} {...mathText} />
  );
}
