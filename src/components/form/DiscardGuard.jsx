import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmDialog } from '../ui';

/** Asks before any back action leaves a screen that has unsaved input. */
export function DiscardGuard({ isDirty }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    >
      <Button label="Discard" variant="danger" onPress={() => navigation.dispatch(blockedAction)} />
    </ConfirmDialog>
  );
}
