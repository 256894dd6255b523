import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Confirm } from '@/Components/Common';
import { useGateStore } from '@/stores/gateStore';

/**
 * Asks before any kind of Back throws away what was typed. `question` is the inline question, while
 * it is being asked. Call `allowLeaving` once the work is saved.
 */
export function useLeaveQuestion(hasUnsavedWork) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const mayLeave = useRef(false);
  // Behind a locked gate the question could not be seen.
  const isShowing = useGateStore((gate) => gate.isOpen);

  usePreventRemove(hasUnsavedWork && isShowing, ({ data }) =>
    mayLeave.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );

  return {
    allowLeaving() {
      mayLeave.current = true;
    },
    question: heldAction && (
      <Confirm
        title="Leave this behind?"
        message="What you entered here will be lost."
        cancelTitle="Stay"
        confirmTitle="Leave"
        confirmVariant="danger"
        onCancel={() => setHeldAction(null)}
        onConfirm={() => navigation.dispatch(heldAction)}
      />
    ),
  };
}
