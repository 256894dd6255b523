import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Header, Screen } from '@/Components/Common';
import { space } from '@/theme';

/** A form under a back button, with room between its fields and its button in `footer`. */
export function FormScreen({ title, onBack, aside, footer, children }) {
  const navigation = useNavigation();
  const header = (
    <Header title={title} onBack={onBack ?? navigation.goBack}>
      {aside}
    </Header>
  );
  return (
    <Screen snug header={header} footer={footer} contentStyle={styles.fields}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg, paddingVertical: space.xs } });
