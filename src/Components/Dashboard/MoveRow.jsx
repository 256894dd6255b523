import { toDay } from '@tenleaf/rules';
import { ListRow } from '@/Components/Common';
import { dateText } from './wording/figures';
import { isMoveUp, moveCause, moveTitle } from './wording/grade';

export function MoveRow({ adjustment, open }) {
  const isUp = isMoveUp(adjustment);
  return (
    <ListRow
      icon={isUp ? 'arrow-up' : 'arrow-down'}
      tone={isUp ? 'mint' : 'amber'}
      title={moveTitle(adjustment)}
      subtitle={`${dateText(adjustment.day, toDay(new Date()))} · ${moveCause(adjustment)}`}
      onPress={open && (() => open('GradeChange', { adjustment }))}
    />
  );
}
