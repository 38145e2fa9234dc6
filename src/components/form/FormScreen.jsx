import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../layout/Screen';
import { DiscardGuard } from './DiscardGuard';
import { SubmitButton } from './SubmitButton';

/** A screen that submits one `useSchemaForm` form, and goes back when `request` succeeds. */
export function FormScreen({ form, request, submitLabel, onSubmit, children, ...screenProps }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (request.isSuccess) navigation.goBack();
  }, [request.isSuccess, navigation]);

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
