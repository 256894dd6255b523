import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, Text } from '@/Components/Common';
import { Sprig } from '@/Components/Problem';
import { useKeyboard } from '@/hooks/useKeyboard';
import { useReader } from '@/hooks/useReader';
import { useSettled } from '@/hooks/useSettled';
import { useSize } from '@/hooks/useSize';
import { missesOf, resultOf } from '@/services/sync/practiceState';
import { fontSizes, space } from '@/theme';
import { SaveStatus } from './SaveStatus';

const SPRIG_HEIGHT = { least: 110, most: 340 };

/** An ended session's sprig and score, then `children`, the way to its misses and the `action`. */
export function ResultScreen({ child, session, message, spoken, action, otherAction, children }) {
  const navigation = useNavigation();
  const [room, onLayout] = useSize();
  const { correct, total } = resultOf(session);
  const missed = missesOf(session).length;
  const isSettled = useSettled();
  const isFocused = useIsFocused();
  useReader(child.readAloud && `You got ${correct} out of ${total}.\n${spoken}`);
  useKeyboard((keyName) => keyName === 'Enter' && isSettled && isFocused && action.onPress);

  const footer = (
    <View style={[styles.footer, !isSettled && styles.deaf]}>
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
    </View>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View onLayout={onLayout} style={styles.garden}>
        {room && (
          <View style={styles.sprig}>
            <Sprig correct={correct} total={total} height={room.height} grows />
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
  sprig: { position: 'absolute' },
  score: { lineHeight: fontSizes.score + space.md },
  correct: { fontSize: fontSizes.score },
  footer: { gap: space.md },
  deaf: { pointerEvents: 'none' },
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
