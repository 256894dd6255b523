import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/hooks/useLargeText';
import { sizes, space } from '@/theme';
import { Flat } from './Flat';
import { Icon, IconBadge } from './Icon';
import { Text } from './Text';

/** With `onPress` the whole row is one button, and ends in a chevron. */
export function ListRow({ title, subtitle, icon, tone, left, right, onPress, style, ...flat }) {
  const isStacked = useLargeText();
  const content = (
    <>
      {icon ? <IconBadge name={icon} tone={tone} /> : left}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {isStacked && right && <View style={styles.beneath}>{right}</View>}
      </View>
      {!isStacked && right}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Flat onPress={onPress} style={[styles.row, style]} {...flat}>
      {content}
      <Icon name="chevron-forward" size={sizes.smallIcon} color="muted" />
    </Flat>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.target },
  beneath: { alignSelf: 'flex-start' },
  words: { flex: 1, gap: space.xxs },
});
