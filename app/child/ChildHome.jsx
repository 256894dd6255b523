import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { practiceKind } from '@tenleaf/rules';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, IconButton, Screen, Text } from '@/Components/Common';
import { StartButton } from '@/Components/Practice/StartButton';
import { OtherSessions, WeekDots, weekText } from '@/Components/Practice/WeekDots';
import { useReader } from '@/hooks/useReader';
import { useStart } from '@/hooks/useStart';
import { useSync } from '@/hooks/useSync';
import { sizes, space } from '@/theme';
import { countOf } from '@/utils/plural';

const TALL_SCREEN = 720;

const BUTTONS = {
  daily: { title: 'Start', icon: 'play' },
  extra: { title: 'Extra practice', icon: 'play' },
  review: { title: 'Review', icon: 'repeat' },
  unitCheck: { title: 'Unit check', icon: 'flag' },
};

const PAUSED = {
  button: { title: 'Ask a parent', icon: 'lock-closed', isMuted: true, disabled: true },
  topic: 'Practice is paused',
  detail: 'All your work is kept.',
  spoken: 'Practice is paused. Ask a parent.',
};

const USED_UP = {
  button: { title: 'Try again', icon: 'cloud-offline-outline', isMuted: true },
  topic: 'Connect for more',
  detail: 'New problems come when you’re online.',
  spoken: 'New problems need the internet. Ask a parent.',
};

function offerOf({ next, begun, week }) {
  if (!next)
    return { button: BUTTONS.daily, topic: 'Picking your problems', detail: 'One moment…' };
  const { kind, title, problems } = next;
  if (begun) {
    const detail = `${countOf(problems.length - begun.attempts.length, 'problem')} to go`;
    return { button: { title: 'Keep going', icon: 'play' }, topic: title, detail };
  }
  const isPractice = kind === 'daily' || kind === 'extra';
  const button = BUTTONS[isPractice ? practiceKind(week.daily) : kind];
  return { button, topic: title, detail: countOf(problems.length, 'problem') };
}

export function ChildHome({ child, next, begun, week, isAllowed, navigation }) {
  const sync = useSync();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const [hasAsked, setAsked] = useState(false);
  const { start, isStarting } = useStart(child.id, {
    go: navigation.navigate,
    onNone: () => setAsked(true),
  });

  useFocusEffect(
    useCallback(() => {
      sync.refresh().then(() => setAsked(true));
    }, [sync]),
  );

  const offer = !next && hasAsked ? USED_UP : offerOf({ next, begun, week });
  const { button, topic, detail, spoken } = isAllowed ? offer : PAUSED;
  useReader(useIsFocused() && child.readAloud && spoken);

  return (
    <Screen contentStyle={styles.content}>
      <IconButton
        icon="chevron-back"
        color="text"
        label="Back"
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      <View style={[styles.groups, isTall && styles.belowBack]}>
        <View style={styles.group}>
          <Avatar avatarKey={child.avatarKey} size={isTall ? 76 : 56} />
          <Text
            variant={child.nickname.length > 10 ? 'heading' : 'display'}
            role="heading"
            center
            style={styles.wide}
          >
            Hi, {child.nickname}
          </Text>
        </View>

        <View style={[styles.group, isTall && styles.roomy]}>
          <StartButton {...button} busy={isStarting} onPress={start} />
          <View role="status" style={[styles.topic, styles.wide]}>
            <Text variant="title" center>
              {topic}
            </Text>
            <Text color="muted" center>
              {detail}
            </Text>
          </View>
        </View>

        <View style={styles.group}>
          <WeekDots week={week} size={sizes.badge} />
          <Text color="muted">{weekText(week)}</Text>
          <OtherSessions week={week} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.sm },
  back: { position: 'absolute', top: space.lg, left: space.sm, zIndex: 1 },
  groups: { flexGrow: 1, justifyContent: 'space-around', gap: space.md },
  belowBack: { marginTop: sizes.target, marginBottom: space.lg },
  group: { alignItems: 'center', gap: space.sm },
  roomy: { gap: space.xl },
  topic: { gap: space.xxs },
  wide: { alignSelf: 'stretch' },
});
