import { sumScores } from '@tenleaf/rules';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/Components/Common';
import { colors, radii, space } from '@/theme';
import { countOf } from '@/utils/plural';
import { SessionRow } from '../SessionRow';
import { dateText, percentText } from '../wording/figures';
import { AccuracyChart } from './AccuracyChart';
import { CHART_HEIGHT, layOutChart } from './layOutChart';

function describeChart(sessions, today) {
  const [first, last] = [sessions[0], sessions.at(-1)].map(
    (session) => `${percentText(session)} on ${dateText(session.day, today)}`,
  );
  const moves = countOf(sessions.filter(({ move }) => move).length, 'grade change');
  return sessions.length === 1
    ? `Chart of one session: ${first}.`
    : `Line chart of accuracy, from ${first} to ${last}, with ${moves}.`;
}

/** The chart with one session picked out, by touch or by stepping, and that session's row. */
export function SessionExplorer({ sessions, today, open }) {
  const [width, setWidth] = useState(0);
  const [pickedId, setPickedId] = useState(null);
  const layout = useMemo(() => layOutChart(sessions, width), [sessions, width]);
  const pickedIndex = sessions.findIndex(({ id }) => id === pickedId);
  const index = pickedIndex < 0 ? sessions.length - 1 : pickedIndex;
  const pick = (position) => setPickedId(sessions[position].id);
  const stepTo = (position) => ({ disabled: !sessions[position], onPress: () => pick(position) });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeChart(sessions, today)}
        style={styles.chart}
        // A screen under another measures 0, and should keep its drawing for the way back.
        onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => pick(layout.indexAt(nativeEvent.locationX))}
      >
        {width > 0 && (
          <AccuracyChart layout={layout} width={width} selectedIndex={index} today={today} />
        )}
      </View>
      <View style={styles.legend}>
        <View style={styles.notes}>
          <Text variant="caption">
            {percentText(sumScores(sessions))} over {countOf(sessions.length, 'session')}
            {layout.runLength > 1 && ', smoothed'}
          </Text>
          {sessions.some(({ kind }) => kind === 'unitCheck') && (
            <View style={styles.key}>
              <View style={styles.diamond} />
              <Text variant="caption">Unit check</Text>
            </View>
          )}
        </View>
        <IconButton icon="arrow-back" label="Earlier session" {...stepTo(index - 1)} />
        <IconButton icon="arrow-forward" label="Later session" {...stepTo(index + 1)} />
      </View>
      <SessionRow session={sessions[index]} open={open} style={styles.picked} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  legend: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.xs },
  notes: { flex: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.xxs },
  diamond: {
    width: space.sm,
    height: space.sm,
    backgroundColor: colors.sky,
    transform: [{ rotate: '45deg' }],
  },
  picked: { padding: space.md, borderRadius: radii.chip, backgroundColor: colors.raised },
});
