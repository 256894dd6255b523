import { useNavigation } from '@react-navigation/native';
import { Header, Screen } from '@/Components/Common';

/** The frame of a screen that a dashboard figure opens onto. */
export function ReportScreen({ title, children }) {
  const navigation = useNavigation();
  return (
    <Screen width="reading" header={<Header title={title} onBack={navigation.goBack} />}>
      {children}
    </Screen>
  );
}
