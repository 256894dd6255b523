import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar, Flat, Text, TextLink } from '@/Components/Common';
import { colors, radii, sizes, space } from '@/theme';

const AVATAR_SIZE = 30;

function TabStrip({ profiles, selectedId, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {profiles.map(({ id, nickname, avatarKey }) => {
        const isSelected = id === selectedId;
        return (
          <Flat
            key={id}
            role="tab"
            aria-selected={isSelected}
            label={nickname}
            onPress={() => onSelect(id)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Avatar avatarKey={avatarKey} size={AVATAR_SIZE} />
            <Text variant="strong" color={isSelected ? 'text' : 'muted'}>
              {nickname}
            </Text>
          </Flat>
        );
      })}
    </ScrollView>
  );
}

/** Beside a lone tab is the way to a second child, which is otherwise behind an icon. */
export function ChildTabs({ onAdd, ...tabs }) {
  return (
    <View style={styles.row}>
      <TabStrip {...tabs} />
      {tabs.profiles.length === 1 && (
        <TextLink title="Add a child" icon="add" onPress={onAdd} style={styles.add} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, so that a tab cut off there invites a swipe.
  row: { flexDirection: 'row', marginHorizontal: -space.xl, marginBottom: space.md },
  add: { marginLeft: space.sm, marginRight: space.xl },
  tabs: { gap: space.sm, paddingHorizontal: space.xl },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderWidth: sizes.border,
    borderColor: colors.line,
    borderRadius: radii.round,
  },
  selected: { borderColor: colors.mint, backgroundColor: colors.mintWash },
});
