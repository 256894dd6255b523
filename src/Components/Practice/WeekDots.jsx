import { WEEKLY_TARGET } from '@tenleaf/rules';
import { StyleSheet, View } from 'react-native';
import { Chip, Icon } from '@/Components/Common';
import { colors, radii, sizes, space } from '@/theme';
import { countOf } from '@/utils/plural';

export const weekText = ({ daily }) =>
  daily < WEEKLY_TARGET ? `${daily} of ${WEEKLY_TARGET} this week` : 'This week is done';

export function WeekDots({ week, size }) {
  const hasMark = size > sizes.icon;
  const shape = { width: size, height: size, borderWidth: sizes.border + Number(hasMark) };
  return (
    <View aria-hidden style={[styles.row, { gap: Math.max(space.tight, size / 3) }]}>
      {Array.from({ length: WEEKLY_TARGET }, (_, dot) => (
        <View key={dot} style={[styles.dot, shape, dot < week.daily && styles.filled]}>
          {hasMark && dot < week.daily && (
            <Icon name="checkmark-sharp" color="onMint" size={size * 0.6} />
          )}
        </View>
      ))}
    </View>
  );
}

/** The sessions that fill no dot, so that a week of reviews doesn't look like a week off. */
export function OtherSessions({ week: { review, unitCheck, extra }, style }) {
  if (review + unitCheck + extra === 0) return null;
  return (
    <View style={[styles.row, styles.others, style]}>
      {unitCheck > 0 && <Chip tone="lilac" icon="flag" title={countOf(unitCheck, 'check')} />}
      {review > 0 && <Chip tone="sky" icon="repeat" title={countOf(review, 'review')} />}
      {extra > 0 && <Chip icon="leaf" title={`${extra} extra`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.mintEdge,
    borderRadius: radii.round,
  },
  filled: { backgroundColor: colors.mint, borderColor: colors.mint },
  others: { flexWrap: 'wrap', gap: space.tight },
});
