import Constants from 'expo-constants';
import { ExportRow } from '@/Components/Account/ExportRow';
import { SignOutButton } from '@/Components/Account/SignOutButton';
import { Card, Header, ListRow, Screen, Text } from '@/Components/Common';
import { useAuthStore } from '@/stores/authStore';

export function Settings({ navigation }) {
  const email = useAuthStore((auth) => auth.parent?.email);
  const opens = (screen) => () => navigation.navigate(screen);

  return (
    <Screen
      snug
      width="reading"
      header={<Header title="Settings" onBack={navigation.goBack} />}
      footer={<SignOutButton />}
    >
      <Card>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title="Send feedback"
          subtitle="An idea, a question or a problem"
          onPress={opens('Feedback')}
        />
      </Card>
      <Card title="Your data">
        <ListRow
          icon="shield-checkmark-outline"
          tone="lilac"
          title="Privacy"
          subtitle="What we keep, and why"
          onPress={opens('Privacy')}
        />
        <ExportRow />
      </Card>
      <Card title="Account">
        <ListRow
          icon="key-outline"
          tone="amber"
          title="Change password"
          subtitle={email}
          onPress={opens('ChangePassword')}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete account"
          subtitle="Erase every profile and record"
          onPress={opens('DeleteAccount')}
        />
      </Card>
      <Text variant="caption" center>
        Tenleaf {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
