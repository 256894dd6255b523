import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Header, IconButton, Screen } from '@/Components/Common';
import { solutionText } from '@/Components/Problem/answerText';
import { ScrollArea } from '@/Components/Problem/ScrollArea';
import { Solution } from '@/Components/Problem/Solution';
import { useReader } from '@/hooks/useReader';
import { missesOf } from '@/services/sync/practiceState';
import { space } from '@/theme';

/** Each missed problem with its steps, at the child's own pace. */
export function Misses({ child, session, navigation }) {
  const misses = missesOf(session);
  const [index, setIndex] = useState(0);
  const { problem, given } = misses[index];
  const reader = useReader(child.readAloud && solutionText(problem));

  const turnBy = (step) => () => {
    reader?.stop();
    setIndex(index + step);
  };
  const onward =
    index + 1 < misses.length
      ? { title: 'Next', icon: 'arrow-forward', onPress: turnBy(1) }
      : { title: 'Got it', icon: 'checkmark-sharp', onPress: () => navigation.goBack() };

  return (
    <Screen
      scroll={false}
      header={
        <Header title="Let’s look again" onBack={navigation.goBack}>
          {reader && (
            <IconButton
              icon="volume-high-outline"
              color="mint"
              label="Read aloud"
              onPress={() => reader.sayNow(solutionText(problem))}
            />
          )}
        </Header>
      }
      footer={
        <View style={styles.buttons}>
          {index > 0 && (
            <Button
              title="Go back"
              icon="arrow-back"
              variant="secondary"
              onPress={turnBy(-1)}
              style={styles.button}
            />
          )}
          <Button {...onward} style={styles.button} />
        </View>
      }
    >
      <ScrollArea key={problem.id} label="Steps">
        <Solution
          problem={problem}
          given={given}
          caption={misses.length > 1 && `${index + 1} of ${misses.length}`}
        />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
