import { Card, Text } from '@/Components/Common';

/** With no store, this is the only way to a slot. */
export function AskSupport({ supportEmail }) {
  return (
    <Card title="Add or renew a slot">
      <Text color="muted">
        Slots aren’t sold in this version of the app. Write to us from your account’s email address,
        and we’ll set one up.
      </Text>
      <Text variant="strong" color="mint" selectable>
        {supportEmail}
      </Text>
    </Card>
  );
}
