import { StyleSheet, View } from 'react-native';
import { Flat, Icon, ProgressBar, Text } from '@/Components/Common';
import { useLargeText } from '@/hooks/useLargeText';
import { sizes, space } from '@/theme';
import { countText, isWeak, percentText } from './wording/figures';

/** A chapter's or lesson's accuracy as a bar. A score that `isThin` is not colored as a verdict. */
export function ScoreRow({ title, score, onPress }) {
  const isStacked = useLargeText();
  const verdict = isWeak(score) ? 'amber' : 'mint';
  const color = score.isThin ? 'muted' : verdict;
  return (
    <Flat onPress={onPress} style={styles.row}>
      <View style={styles.body}>
        <View style={[styles.words, isStacked && styles.wraps]}>
          <Text variant="strong" style={isStacked ? styles.ownLine : styles.title}>
            {title}
          </Text>
          <Text variant="caption">{countText(score)}</Text>
          <Text variant="strong" color={color === 'mint' ? 'text' : color} style={styles.percent}>
            {percentText(score)}
          </Text>
        </View>
        <ProgressBar value={score.correct / score.total} color={color} />
        {score.isThin && <Text variant="caption">Too few answers to judge yet</Text>}
      </View>
      <Icon name="chevron-forward" size={sizes.smallIcon} color="muted" />
    </Flat>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  body: { flex: 1, gap: space.tight },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wraps: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  title: { flex: 1 },
  ownLine: { width: '100%' },
  percent: { minWidth: sizes.badge, textAlign: 'right' },
});
