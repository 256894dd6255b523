import { toDay } from '@tenleaf/rules';
import { Card, ListRow, QueryState, Text } from '@/Components/Common';
import { AnswerCard } from '@/Components/Dashboard/AnswerCard';
import { ReportScreen } from '@/Components/Dashboard/ReportScreen';
import { dayText, durationText, kindText } from '@/Components/Dashboard/wording/figures';
import { Sprig } from '@/Components/Problem';
import { useReport } from '@/hooks/useReports';
import { sizes } from '@/theme';

function Report({ session, answers }) {
  const { title, day, grade, seconds, correct, total, status } = session;
  const facts = [
    `${dayText(day, toDay(new Date()))} · ${durationText(seconds)}`,
    `Grade ${grade} · ${kindText(session)}`,
  ];
  return (
    <>
      <Card>
        <ListRow
          left={total > 0 && <Sprig correct={correct} total={total} height={sizes.header} />}
          title={title}
          subtitle={facts.join('\n')}
          right={<Text variant="heading">{`${correct}/${total}`}</Text>}
        />
        {status === 'abandoned' && (
          <Text variant="small">A session that was left early does not count toward accuracy.</Text>
        )}
      </Card>
      {answers.map((answer) => (
        <AnswerCard key={answer.id} answer={answer} caption={`Problem ${answer.position}`} />
      ))}
    </>
  );
}

export function SessionAnswers({ route }) {
  const { child, sessionId } = route.params;
  const query = useReport(child.id, `log/${sessionId}`);
  return (
    <ReportScreen title={`${child.nickname}’s session`}>
      <QueryState query={query}>{(report) => <Report {...report} />}</QueryState>
    </ReportScreen>
  );
}
