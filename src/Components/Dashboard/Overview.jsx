import { isSlotLive } from '@tenleaf/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, EmptyState } from '@/Components/Common';
import { sizes, space } from '@/theme';
import { ChaptersCard } from './ChaptersCard';
import { ChartCard } from './Chart/ChartCard';
import { GlanceCard } from './GlanceCard';
import { GradeCard } from './GradeCard';
import { HelpCard } from './HelpCard';
import { MovesCard, SessionsCard } from './HistoryCards';
import { NextMoveCard } from './NextMoveCard';
import { StatTiles } from './StatTiles';

function StartHint({ child }) {
  if (!isSlotLive(child.slot, new Date())) return null;
  return (
    <Card>
      <EmptyState
        title="No finished sessions yet"
        message={`Go back and let ${child.nickname} tap their shape and press Start. Ten problems take about five minutes.`}
      />
    </Card>
  );
}

/** The cards of each column, top to bottom. */
function arrangeCards({ chapters, sessions }, isWide) {
  if (!chapters.length)
    return [[StartHint, GradeCard, StatTiles, ...(sessions.length ? [SessionsCard] : [])]];
  if (isWide) {
    return [
      [GradeCard, StatTiles, ChartCard, NextMoveCard, MovesCard],
      [ChaptersCard, HelpCard, SessionsCard],
    ];
  }
  return [
    [
      GradeCard,
      StatTiles,
      GlanceCard,
      ChartCard,
      NextMoveCard,
      ChaptersCard,
      HelpCard,
      MovesCard,
      SessionsCard,
    ],
  ];
}

/** One child's tab. Each card gets `child`, `dashboard` and `open(screen, params)`. */
export function Overview(props) {
  const isWide = useWindowDimensions().width >= sizes.tabletWidth;
  return (
    <View style={styles.columns}>
      {arrangeCards(props.dashboard, isWide).map((cards, column) => (
        <View key={column} style={styles.column}>
          {cards.map((OneCard, row) => (
            <OneCard key={row} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: space.md },
});
