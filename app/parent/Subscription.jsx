import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Header,
  ListRow,
  Notice,
  QueryState,
  Screen,
  Text,
  TextLink,
} from '@/Components/Common';
import { AskSupport } from '@/Components/Subscription/AskSupport';
import { EmptySlot } from '@/Components/Subscription/EmptySlot';
import { SlotCard } from '@/Components/Subscription/SlotCard';
import { useServices } from '@/hooks/useServices';
import { useShop } from '@/hooks/useShop';
import { isFreeSlot, useSlots } from '@/hooks/useSlots';
import { useSync } from '@/hooks/useSync';
import { space } from '@/theme';

function ShopButtons({ shop }) {
  const errand = (name) => ({
    busy: shop.running === name,
    disabled: shop.running !== null && shop.running !== name,
    onPress: () => shop.run(name),
  });
  return (
    <>
      {shop.news && <Notice {...shop.news} />}
      <ErrorNotice error={shop.error} />
      <Button title="Restore purchases" variant="secondary" {...errand('restore')} />
      <Button title="Buy a slot" {...errand('buy')} />
    </>
  );
}

export function Subscription({ navigation, route }) {
  // The nickname on the Add Child form beneath this screen, if that is how the parent came.
  const waitingChild = route.params?.waitingChild;
  const { slotStore } = useServices();
  const sync = useSync();
  const query = useSlots();
  const shop = useShop(returnToWaitingChild);

  function returnToWaitingChild(slots) {
    if (waitingChild && slots.some(isFreeSlot) && navigation.isFocused()) navigation.goBack();
  }

  async function checkAgain() {
    shop.clear();
    const [{ data }] = await Promise.all([query.refetch(), sync.refresh()]);
    returnToWaitingChild(data.slots);
  }

  const listSlots = ({ slots, freeSlots, supportEmail }) => (
    <>
      <Text color="muted">One slot for each child.</Text>
      {(waitingChild || slots.length === 0) && freeSlots.length === 0 && (
        <Card>
          <ListRow
            left={<EmptySlot />}
            title={waitingChild ? `${waitingChild} needs a slot` : 'No slots yet'}
            subtitle={waitingChild ? 'We’ve kept what you entered.' : 'Get one to add a child.'}
          />
        </Card>
      )}
      {!slotStore && <AskSupport supportEmail={supportEmail} />}
      {slots.length > 0 && (
        <View role="list" style={styles.slots}>
          {slots.map((slot) => (
            <SlotCard key={slot.id} slot={slot} freeSlot={freeSlots[0]} onGiveTried={checkAgain} />
          ))}
        </View>
      )}
      <Card title="How slots work">
        <Text color="muted">
          A slot lets one child practice. When it ends, practice pauses and every record stays.
          Deleting a child frees the slot for another.
        </Text>
        <TextLink
          title="Read the full policy"
          onPress={() => navigation.navigate('Policy', { supportEmail })}
          style={styles.policy}
        />
      </Card>
      {slotStore?.Controls && <slotStore.Controls />}
    </>
  );

  const actions = slotStore ? (
    <ShopButtons shop={shop} />
  ) : (
    <>
      <ErrorNotice error={query.error} />
      <Button
        title="Check for new slots"
        variant="secondary"
        busy={query.isFetching}
        onPress={checkAgain}
      />
    </>
  );
  return (
    <Screen
      snug
      width="reading"
      header={<Header title="Subscription" onBack={navigation.goBack} />}
      footer={query.data && actions}
    >
      <QueryState query={query}>{listSlots}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  slots: { gap: space.md },
  policy: { alignSelf: 'flex-start', marginVertical: -space.md },
});
