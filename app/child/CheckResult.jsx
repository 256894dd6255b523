import { isPassingScore, REVIEWS_BEFORE_RETAKE } from '@tenleaf/rules';
import { NextUpCard } from '@/Components/Practice/NextUpCard';
import { ResultScreen } from '@/Components/Practice/ResultScreen';
import { resultOf } from '@/services/sync/practiceState';

const PASSED = {
  praise: 'Well done',
  card: {
    icon: 'lock-open',
    tone: 'mint',
    title: 'You passed',
    message: 'You finished this whole unit.',
  },
};

const NOT_YET = {
  praise: 'Good effort',
  card: {
    icon: 'repeat',
    tone: 'sky',
    title: 'Let’s review',
    message: `${REVIEWS_BEFORE_RETAKE} short reviews of the tricky ones, then you can try the check again.`,
  },
};

const NOT_JUDGED = {
  praise: 'Good practice',
  card: {
    icon: 'leaf',
    tone: 'mint',
    title: 'This one was practice',
    message: 'Your answers are kept, but it didn’t count as the check.',
  },
};

function outcomeOf(session) {
  const { receipt, refusal } = session;
  if (refusal || (receipt && !receipt.unitResult)) return NOT_JUDGED;
  return (receipt?.unitResult.passed ?? isPassingScore(resultOf(session))) ? PASSED : NOT_YET;
}

export function CheckResult({ child, session, navigation }) {
  const { praise, card } = outcomeOf(session);
  return (
    <ResultScreen
      child={child}
      session={session}
      message={`${praise}, ${child.nickname}.`}
      spoken={`${card.title}\n${card.message}`}
      action={{ title: 'Done', icon: 'home', onPress: () => navigation.goBack() }}
    >
      <NextUpCard {...card} />
    </ResultScreen>
  );
}
