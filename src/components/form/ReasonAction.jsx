import { useState } from 'react';
import { reasonSchema } from '../../../functions/domain/schemas/verification.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, ConfirmDialog, TextField } from '../ui';
import { FormField } from './FormField';
import { SubmitButton } from './SubmitButton';

/** A button that asks for a reason, then runs `mutation` with `input` and that `reason`. */
export function ReasonAction({
  label,
  hint,
  submitLabel,
  mutation,
  input,
  onSuccess,
  ...buttonProps
}) {
  const [runMutation, request] = mutation;
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset } = useSchemaForm(reasonSchema, { reason: '' });

  const submitReason = handleSubmit(async ({ reason }) => {
    const { error } = await runMutation({ ...input, reason });
    if (error) return;
    setIsOpen(false);
    reset();
    onSuccess();
  });

  return (
    <>
      <Button label={label} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && (
        <ConfirmDialog title={label} dismissLabel="Cancel" onDismiss={() => setIsOpen(false)}>
          <FormField
            as={TextField}
            control={control}
            name="reason"
            label="Reason"
            hint={hint}
            multiline
          />
          <SubmitButton
            label={submitLabel}
            variant="danger"
            request={request}
            onPress={submitReason}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
