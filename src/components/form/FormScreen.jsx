import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Screen } from '../layout/Screen';
import { DiscardGuard } from './DiscardGuard';
import { SubmitButton } from './SubmitButton';

/**
 * A screen that submits one `useSchemaForm` form, and leaves when `request` succeeds: back, or by
 * `onSuccess`.
 */
export function FormScreen({
  form,
  request,
  submitLabel,
  onSubmit,
  onSuccess,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const leaveScreen = useEffectEvent(onSuccess ?? navigation.goBack);
  // An effect, so that DiscardGuard is released before the screen is removed.
  useEffect(() => {
    if (request.isSuccess) leaveScreen();
  }, [request.isSuccess]);

  const footer = (
    <SubmitButton
      label={submitLabel}
      request={request}
      hasFieldErrors={form.hasFieldErrors}
      onPress={form.handleSubmit((values) => onSubmit(values))}
    />
  );
  return (
    <Screen footer={footer} {...screenProps}>
      {children}
      <DiscardGuard isDirty={form.isDirty && !request.isSuccess} />
    </Screen>
  );
}
