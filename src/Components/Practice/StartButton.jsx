import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Tactile, Text } from '@/Components/Common';
import { colors, fontSizes, radii, space } from '@/theme';

const SHORT_TITLE = 5;
const TITLE_WIDTH = 170;

export function StartButton({ title, icon, isMuted, busy, ...tactile }) {
  const diameter = Math.round(Math.max(196, Math.min(useWindowDimensions().height * 0.28, 300)));
  const ink = isMuted ? 'muted' : 'onMint';
  const iconSize = Math.round(diameter * 0.28);
  const fontSize = title.length > SHORT_TITLE ? fontSizes.key : fontSizes.brand;

  return (
    <View style={styles.halo}>
      <Tactile
        tone={isMuted ? 'raised' : 'mint'}
        radius={radii.round}
        label={title}
        aria-busy={busy}
        style={{ width: diameter, height: diameter + space.xs }}
        faceStyle={styles.face}
        {...tactile}
      >
        {busy ? (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors[ink]}
            style={{ height: iconSize }}
          />
        ) : (
          <Icon name={icon} size={iconSize} color={ink} />
        )}
        <Text
          variant="display"
          color={ink}
          center
          maxFontSizeMultiplier={1.1}
          style={{ fontSize, lineHeight: fontSize * 1.2, maxWidth: TITLE_WIDTH }}
        >
          {title}
        </Text>
      </Tactile>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: space.lg, borderRadius: radii.round, backgroundColor: colors.card },
  face: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
