import { requestCodeSchema } from '../../../functions/domain/schemas/account.js';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { Text, TextField } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRequestCodeMutation } from '../../store/api/account';

export function SignInScreen({ navigation }) {
  const { control, handleSubmit } = useSchemaForm(requestCodeSchema, { phone: '' });
  const [requestCode, request] = useRequestCodeMutation();

  const sendCode = handleSubmit(async ({ phone }) => {
    const { error } = await requestCode({ phone });
    // code_too_soon means that a code was just sent, for example by a request that timed out.
    if (!error || error.reason === 'code_too_soon') navigation.navigate('Code', { phone });
  });

  return (
    <Screen
      title="Sign in"
      footer={<SubmitButton label="Send code" request={request} onPress={sendCode} />}
    >
      <Text variant="hero">What’s your number?</Text>
      <Text tone="secondary">
        We will send a 6-digit code by SMS. Other commuters never see your number.
      </Text>
      <FormField
        as={TextField}
        control={control}
        name="phone"
        label="Mobile number"
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={sendCode}
      />
    </Screen>
  );
}
