import { Card, Text, TextLink } from '@/Components/Common';
import { MoveRow } from './MoveRow';
import { SessionRow } from './SessionRow';

const MOVES_SHOWN = 3;

export function MovesCard({ dashboard: { adjustments }, open }) {
  const seeAll = adjustments.length > MOVES_SHOWN && (
    <TextLink title="See all" label="See all grade changes" onPress={() => open('GradeChanges')} />
  );
  return (
    <Card title="Grade changes" action={seeAll}>
      {adjustments.slice(0, MOVES_SHOWN).map((adjustment) => (
        <MoveRow key={adjustment.id} adjustment={adjustment} open={open} />
      ))}
      {!adjustments.length && (
        <Text variant="small">None yet. Each one will show here with its reason.</Text>
      )}
    </Card>
  );
}

export function SessionsCard({ dashboard: { sessions }, open }) {
  const seeAll = (
    <TextLink title="See all" label="See all sessions" onPress={() => open('SessionLog')} />
  );
  return (
    <Card title="Sessions" action={seeAll}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} open={open} />
      ))}
    </Card>
  );
}
