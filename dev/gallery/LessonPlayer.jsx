import { useState } from 'react';
import { Player } from '@/Components/Problem';
import { useKeyboard } from '@/hooks/useKeyboard';

const SEGMENTS = 10;
const STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** The player has the whole window, as it has for a child, so stepping is on the arrow keys. */
export function LessonPlayer({ problems, index, onOpen, onLeave }) {
  const [given, setGiven] = useState(null);
  const stepBy = (step) => () => onOpen((index + step + problems.length) % problems.length);
  useKeyboard((keyName) => keyName in STEPS && stepBy(STEPS[keyName]));

  return (
    <Player
      problem={problems[index]}
      index={index % SEGMENTS}
      total={SEGMENTS}
      given={given}
      onAnswer={setGiven}
      onNext={stepBy(1)}
      onSkip={stepBy(1)}
      onLeave={onLeave}
    />
  );
}
