import { useState } from 'react';
import { Button, ConfirmDialog, Text } from '../ui';
import { SubmitButton } from './SubmitButton';

/**
 * A button that asks before it runs `mutation` (the tuple of an RTK Query mutation hook) with
 * `input`.
 */
export function ConfirmedAction({
  label,
  message,
  confirmLabel,
  mutation,
  input,
  variant = 'dangerOutline',
  ...buttonProps
}) {
  const [runMutation, request] = mutation;
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog() {
    setIsOpen(false);
    request.reset();
  }

  async function confirmAction() {
    const { error } = await runMutation(input);
    if (!error) closeDialog();
  }

  return (
    <>
      <Button
        label={label}
        variant={variant}
        isCompact
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <ConfirmDialog title={`${label}?`} onDismiss={closeDialog}>
          <Text tone="secondary">{message}</Text>
          <SubmitButton
            label={confirmLabel}
            variant={variant === 'dangerOutline' ? 'danger' : 'primary'}
            request={request}
            onPress={confirmAction}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
