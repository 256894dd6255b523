import { CHECK_LENGTH } from '@tenleaf/rules';
import { NextUpCard } from '@/Components/Practice/NextUpCard';
import { ResultScreen } from '@/Components/Practice/ResultScreen';
import { useStart } from '@/hooks/useStart';

/** The check's opening: the score of the session that led to it, then Begin or Later. */
export function UnitCheck({ child, session, navigation }) {
  const leave = () => navigation.goBack();
  const { start, isStarting } = useStart(child.id, { go: navigation.replace, onNone: leave });

  return (
    <ResultScreen
      child={child}
      session={session}
      message="Ready to show what you know?"
      spoken="Next is the unit check. Begin now, or save it for later."
      action={{ title: 'Begin', icon: 'play', busy: isStarting, onPress: start }}
      otherAction={{ title: 'Later', icon: 'home', onPress: leave }}
    >
      <NextUpCard
        icon="flag"
        tone="lilac"
        title="Unit check"
        message={`${CHECK_LENGTH} problems from “${session.planned.unitTitle},” all on your own. Take your time.`}
      />
    </ResultScreen>
  );
}
