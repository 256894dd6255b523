import { AVATAR_KEYS } from '@tenleaf/rules/schemas';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Avatar, Card, Field, Text } from '@/Components/Common';
import { space } from '@/theme';
import { ChoiceField } from './ChoiceField';
import { SwitchField } from './SwitchField';

const GRADE_ROWS = [[1, 2, 3, 4, 5, 6]];
const AVATAR_ROWS = [AVATAR_KEYS.slice(0, 4), AVATAR_KEYS.slice(4)];

export function ChildFields({ control, gradeHint }) {
  const schoolGrade = useWatch({ control, name: 'schoolGrade' });
  return (
    <View style={styles.fields}>
      <Field
        control={control}
        name="nickname"
        label="Nickname"
        kind="private"
        autoCapitalize="words"
        placeholder="No real name needed"
        enterKeyHint="done"
        onSubmitEditing={Keyboard.dismiss}
      />
      <ChoiceField
        control={control}
        name="schoolGrade"
        label="School grade"
        hint={gradeHint}
        rows={GRADE_ROWS}
        describe={(grade) => `Grade ${grade}`}
      >
        {(grade, isChosen) => (
          <Text variant="heading" color={isChosen ? 'mint' : 'text'}>
            {grade}
          </Text>
        )}
      </ChoiceField>
      <ChoiceField
        control={control}
        name="avatarKey"
        label="Shape"
        rows={AVATAR_ROWS}
        describe={String}
      >
        {(avatarKey) => <Avatar avatarKey={avatarKey} style={styles.avatar} />}
      </ChoiceField>
      <Card>
        <SwitchField
          control={control}
          name="readAloud"
          untilSet={schoolGrade === 1}
          title="Read problems aloud"
          subtitle="Each one is spoken as it appears."
        />
        <SwitchField
          control={control}
          name="waitForNext"
          title="Wait for Next"
          subtitle="Each answer stays until a tap."
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  avatar: { marginVertical: space.tight },
});
