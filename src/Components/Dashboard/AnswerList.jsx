import { toDay } from '@tenleaf/rules';
import { StyleSheet } from 'react-native';
import { Text } from '@/Components/Common';
import { space } from '@/theme';
import { AnswerCard } from './AnswerCard';
import { dayText } from './wording/figures';

/** Answers from several sessions, each under its day. */
export function AnswerList({ title, answers }) {
  const today = toDay(new Date());
  return (
    <>
      <Text variant="title" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {answers.map((answer) => (
        <AnswerCard key={answer.id} answer={answer} caption={dayText(answer.day, today)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm } });
