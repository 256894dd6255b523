import { WEEKLY_TARGET } from '@tenleaf/rules';
import { StyleSheet, View } from 'react-native';
import { Card, Flat, Icon, Text } from '@/Components/Common';
import { useLargeText } from '@/hooks/useLargeText';
import { fontSizes, space } from '@/theme';
import { countOf } from '@/utils/plural';
import { countText, durationText, percentOf, percentText } from './wording/figures';

function Tile({ name, value, notes, change, onPress }) {
  const isStacked = useLargeText();
  const label = [name, value === '—' ? null : value, ...notes, change?.label]
    .filter(Boolean)
    .join(', ');
  return (
    <Flat label={label} onPress={onPress} style={!isStacked && styles.fill}>
      <Card style={styles.tile}>
        <Text variant="caption">{name}</Text>
        <Text variant="heading">{value}</Text>
        {notes.map((note) => (
          <Text key={note} variant="caption">
            {note}
          </Text>
        ))}
        {change && (
          <View style={styles.change}>
            <Icon name={change.icon} color={change.color} size={fontSizes.caption} />
            <Text variant="label" color={change.color} style={styles.fill}>
              {change.text}
            </Text>
          </View>
        )}
      </Card>
    </Flat>
  );
}

function changeBetween(before, now, name) {
  if (!before.total || !now.total) return null;
  const points = percentOf(now) - percentOf(before);
  const size = Math.abs(points);
  if (!size)
    return {
      icon: 'remove',
      color: 'muted',
      text: 'Steady',
      label: `the same as the ${name} before`,
    };
  const way =
    points > 0 ? { icon: 'arrow-up', color: 'mint' } : { icon: 'arrow-down', color: 'amber' };
  const label = `${points > 0 ? 'up' : 'down'} ${countOf(size, 'point')} from the ${name} before`;
  return { ...way, text: countOf(size, 'pt'), label };
}

function AccuracyTile({ name, now, before, open }) {
  return (
    <Tile
      name={name}
      value={percentText(now)}
      notes={[now.total ? countText(now) : 'No sessions']}
      change={changeBetween(before, now, name)}
      onPress={() => open('SessionLog', { title: `Last ${name}`, filter: { from: now.from } })}
    />
  );
}

export function StatTiles({ dashboard: { accuracy, week }, open }) {
  const isStacked = useLargeText();
  const besideTheDots = [
    week.review && `+ ${countOf(week.review, 'review')}`,
    week.unitCheck && `+ ${countOf(week.unitCheck, 'check')}`,
    week.extra && `+ ${week.extra} extra`,
  ].filter(Boolean);

  return (
    <View style={[styles.tiles, !isStacked && styles.across]}>
      <AccuracyTile
        name="7 days"
        now={accuracy.last7Days}
        before={accuracy.previous7Days}
        open={open}
      />
      <AccuracyTile
        name="30 days"
        now={accuracy.last30Days}
        before={accuracy.previous30Days}
        open={open}
      />
      <Tile
        name="This week"
        value={`${week.daily} of ${WEEKLY_TARGET}`}
        notes={[
          ...(besideTheDots.length ? besideTheDots : ['sessions']),
          ...(week.seconds ? [durationText(week.seconds)] : []),
        ]}
        onPress={() => open('SessionLog', { title: 'This week', filter: { from: week.start } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  across: { flexDirection: 'row' },
  fill: { flex: 1 },
  tile: { flexGrow: 1, gap: space.xxs, padding: space.md, paddingRight: space.xs },
  change: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
