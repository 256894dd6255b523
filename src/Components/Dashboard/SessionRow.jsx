import { toDay } from '@tenleaf/rules';
import { ListRow, Text } from '@/Components/Common';
import { countText, dayText, durationText, isWeak, kindText } from './wording/figures';

export function SessionRow({ session, open, style }) {
  const { id, title, day, seconds, correct, total, status, passed } = session;
  const subtitle = [dayText(day, toDay(new Date())), kindText(session), durationText(seconds)].join(
    ' · ',
  );
  const verdict = passed === false || isWeak(session) ? 'amber' : 'text';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}, ${countText(session)}`}
      right={
        <Text variant="strong" color={status === 'abandoned' ? 'muted' : verdict}>
          {correct}/{total}
        </Text>
      }
      onPress={() => open('SessionAnswers', { sessionId: id })}
      style={style}
    />
  );
}
