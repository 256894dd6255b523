import { LinearGradient } from 'expo-linear-gradient';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useScrollEdges } from '@/hooks/useScrollEdges';
import { colors, sizes, space } from '@/theme';

const GRADIENT = [colors.backgroundTop, colors.background];
const WIDTHS = {
  child: sizes.childColumn,
  reading: sizes.readingColumn,
  wide: sizes.parentColumn,
};

/**
 * A centered column, clear of notches and system bars. `header` and `footer` don't scroll, and a line
 * shows where content passes under them.
 * With `snug`, a tablet's footer follows the content instead of waiting far below it.
 */
export function Screen({
  width = 'child',
  header,
  footer,
  scroll = true,
  snug,
  scrollRef,
  refreshing = false,
  onRefresh,
  contentStyle,
  children,
}) {
  const isTablet = useWindowDimensions().width >= sizes.tabletWidth;
  const { hidesAbove, hidesBelow, watchers } = useScrollEdges();
  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  const content = [column, styles.content, !header && styles.top, !footer && styles.bottom];
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.mint}
      colors={[colors.mint]}
      progressBackgroundColor={colors.raised}
    />
  );

  return (
    <LinearGradient colors={GRADIENT} style={styles.fill}>
      <SafeAreaView role="main" style={styles.fill}>
        {header && <View style={column}>{header}</View>}
        {header && hidesAbove && <View style={styles.edge} />}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            {...watchers}
            style={snug && isTablet && styles.snug}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[content, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && hidesBelow && <View style={styles.edge} />}
        {footer && <View style={[column, styles.footer, styles.bottom]}>{footer}</View>}
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  snug: { flexGrow: 0, marginBottom: space.md },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.xl },
  content: { flexGrow: 1, gap: space.md },
  edge: {
    height: sizes.border,
    marginVertical: -sizes.border / 2,
    zIndex: 1,
    backgroundColor: colors.line,
  },
  top: { paddingTop: space.xl },
  bottom: { paddingBottom: space.xl },
  footer: { gap: space.md, paddingTop: space.md },
});
