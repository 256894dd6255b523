import { isHighScore, isLowScore, WINDOW_LENGTH } from '@tenleaf/rules';
import { StyleSheet, View } from 'react-native';
import { Card, Flat, Text } from '@/Components/Common';
import { colors, FITTED_FONT_SCALE, radii, sizes, space, tones } from '@/theme';
import { countText, dayText } from './wording/figures';
import { GRADE_RULE, whereTheMoveStands } from './wording/grade';

function WindowScore({ session, today, open }) {
  const tone = (isHighScore(session) && 'mint') || (isLowScore(session) && 'amber') || 'muted';
  const day = dayText(session.day, today);
  return (
    <Flat
      label={`${day}, ${countText(session)}`}
      onPress={() => open('SessionAnswers', { sessionId: session.id })}
      style={[styles.place, { backgroundColor: tones[tone].wash, borderColor: tones[tone].wash }]}
    >
      <Text variant="button" color={tone === 'muted' ? 'text' : tone}>
        {session.correct}/{session.total}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={FITTED_FONT_SCALE}>
        {day}
      </Text>
    </Flat>
  );
}

export function NextMoveCard({ dashboard, open }) {
  const { window, today } = dashboard;
  return (
    <Card title="Next grade move">
      <View style={styles.window}>
        {window.map((session) => (
          <WindowScore key={session.id} session={session} today={today} open={open} />
        ))}
        {Array.from({ length: WINDOW_LENGTH - window.length }, (_, index) => (
          <View key={index} style={[styles.place, styles.empty]}>
            <Text variant="caption">To come</Text>
          </View>
        ))}
      </View>
      <Text variant="strong">{whereTheMoveStands(dashboard)}</Text>
      <Text variant="small">{GRADE_RULE}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  window: { flexDirection: 'row', gap: space.sm },
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.header,
    borderWidth: sizes.border,
    borderRadius: radii.chip,
  },
  empty: { borderColor: colors.line, borderStyle: 'dashed' },
});
