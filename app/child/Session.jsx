import { usePreventRemove } from '@react-navigation/native';
import { toSpeech } from '@tenleaf/rules/text';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Confirm } from '@/Components/Common';
import { TapGuard } from '@/Components/Practice/TapGuard';
import { Player } from '@/Components/Problem';
import { feedbackText, questionText } from '@/Components/Problem/answerText';
import { useReader } from '@/hooks/useReader';
import { useScreenReader } from '@/hooks/useScreenReader';
import { useSync } from '@/hooks/useSync';
import { useTurns } from '@/hooks/useTurns';

function screenAfter({ kind, endsUnit }, next) {
  if (kind === 'unitCheck') return 'CheckResult';
  return endsUnit && next?.kind === 'unitCheck' ? 'UnitCheck' : 'Summary';
}

export function Session({ child, session, next, navigation }) {
  const { clientId, planned, status } = session;
  const sync = useSync();
  const [isAsking, setAsking] = useState(false);
  const hasScreenReader = useScreenReader();
  const waitsForNext = child.waitForNext || hasScreenReader;

  const { index, problem, attempt, ...turn } = useTurns(session, {
    isHeld: waitsForNext || isAsking,
    onFinish: () => navigation.replace(screenAfter(planned, next), { childId: child.id, clientId }),
  });

  const onShow = attempt ? feedbackText(problem, attempt.isCorrect) : questionText(problem);
  const news = isAsking ? 'Keep going, or stop for now?' : onShow;
  const readsAloud = child.readAloud && !hasScreenReader;
  const reader = useReader(readsAloud && news);

  useEffect(() => {
    if (hasScreenReader) AccessibilityInfo.announceForAccessibility(toSpeech(news));
  }, [hasScreenReader, news]);

  usePreventRemove(status === 'inProgress', () => setAsking(true));

  useEffect(() => {
    if (status === 'abandoned') navigation.goBack();
  }, [status, navigation]);

  function answer(given) {
    if (!attempt) reader?.stop();
    turn.answer(given);
  }

  const question = isAsking && (
    <Confirm
      title="Stop for now?"
      message={
        planned.kind === 'unitCheck'
          ? 'Next time, the check starts over with new problems.'
          : 'Your answers so far are kept.'
      }
      cancelTitle="Keep going"
      cancelIcon="play"
      cancelVariant="primary"
      confirmTitle="Stop"
      confirmIcon="home"
      confirmVariant="secondary"
      onCancel={() => setAsking(false)}
      onConfirm={() => sync.abandonSession(clientId)}
    />
  );

  return (
    <TapGuard style={styles.fill}>
      <Player
        key={problem.id}
        problem={problem}
        index={index}
        total={planned.problems.length}
        given={attempt?.given}
        question={question}
        onAnswer={answer}
        onSkip={turn.skip}
        onNext={waitsForNext ? turn.next : undefined}
        onLeave={isAsking ? () => setAsking(false) : navigation.goBack}
        onSpeak={reader?.sayNow}
        onShow={readsAloud ? reader?.sayNow : undefined}
      />
    </TapGuard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
