import { useIsFocused, useNavigation } from '@react-navigation/native';
import { SESSION_LENGTH } from '@tenleaf/rules';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, Text } from '@/Components/Common';
import { Sprig } from '@/Components/Problem';
import { useKeyboard } from '@/hooks/useKeyboard';
import { useReader } from '@/hooks/useReader';
import { useSize } from '@/hooks/useSize';
import { missesOf, resultOf } from '@/services/sync/practiceState';
import { fontSizes, space } from '@/theme';
import { SaveStatus } from './SaveStatus';
import { TapGuard } from './TapGuard';

const SPRIG_HEIGHT = { least: 110, most: 300 };

/** A sprig has ten leaves, so a check grows two. */
const inTens = (correct, total) =>
  Array.from({ length: Math.ceil(total / SESSION_LENGTH) }, (_, sprig) => {
    const share = (count) => Math.max(0, Math.min(SESSION_LENGTH, count - sprig * SESSION_LENGTH));
    return { correct: share(correct), total: share(total) };
  });

/** An ended session's sprig and score, then `children`, the way to its misses and the `action`. */
export function ResultScreen({ child, session, message, spoken, action, otherAction, children }) {
  const navigation = useNavigation();
  const [room, onLayout] = useSize();
  const { correct, total } = resultOf(session);
  const sprigs = inTens(correct, total);
  const missed = missesOf(session).length;

  const isFocused = useIsFocused();
  useReader(child.readAloud && `You got ${correct} out of ${total}.\n${spoken}`);
  useKeyboard((keyName) => keyName === 'Enter' && isFocused && action.onPress);

  const footer = (
    <TapGuard style={styles.footer}>
      {children}
      {missed > 0 && (
        <Button
          title={`Look at the ${missed === 1 ? 'one' : missed} I missed`}
          icon="search"
          variant="secondary"
          onPress={() =>
            navigation.navigate('Misses', { childId: child.id, clientId: session.clientId })
          }
        />
      )}
      <View style={styles.actions}>
        {otherAction && <Button variant="secondary" style={styles.action} {...otherAction} />}
        <Button style={styles.action} {...action} />
      </View>
    </TapGuard>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View onLayout={onLayout} style={styles.garden}>
        {room && (
          <View style={styles.sprig}>
            {sprigs.map((score, index) => (
              <Sprig
                key={index}
                {...score}
                height={Math.min(room.height, (room.width / sprigs.length) * 1.35)}
                grows
              />
            ))}
          </View>
        )}
      </View>
      <Text
        variant="display"
        color="muted"
        role="heading"
        center
        maxFontSizeMultiplier={1.2}
        style={styles.score}
      >
        <Text variant="display" style={[styles.score, styles.correct]}>
          {correct}
        </Text>
        {` of ${total}`}
      </Text>
      <Text variant="title" center>
        {message}
      </Text>
      <SaveStatus session={session} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: space.tight },
  garden: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: SPRIG_HEIGHT.least,
    maxHeight: SPRIG_HEIGHT.most,
  },
  sprig: { position: 'absolute', bottom: 0, flexDirection: 'row' },
  score: { lineHeight: fontSizes.score + space.md },
  correct: { fontSize: fontSizes.score },
  footer: { gap: space.md },
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
