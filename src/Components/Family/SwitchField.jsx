import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Flat, Icon, ListRow } from '@/Components/Common';
import { colors, fontSizes, radii, sizes, space } from '@/theme';

/** A setting that is on or off. The whole row is the switch, so it is easy to hit. */
export function SwitchField({ control, name, title, subtitle, untilSet = false }) {
  const { value: isOn = untilSet, onChange } = useController({ control, name }).field;
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]}>
        {isOn && <Icon name="checkmark" size={fontSizes.body} color="mint" />}
      </View>
    </View>
  );
  return (
    <Flat
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow title={title} subtitle={subtitle} right={toggle} />
    </Flat>
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.field,
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.line,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.mint },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.onMint },
});
