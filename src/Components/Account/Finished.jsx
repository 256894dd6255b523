import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, Screen } from '@/Components/Common';

/** Takes a form's place once it has done its job. */
export function Finished({ title, message }) {
  const navigation = useNavigation();
  return (
    <Screen footer={<Button title="Done" onPress={() => navigation.goBack()} />}>
      <EmptyState icon="checkmark" title={title} message={message} />
    </Screen>
  );
}
