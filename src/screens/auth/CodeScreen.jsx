import { useState } from 'react';
import { SIGN_IN } from '../../../functions/domain/limits.js';
import { verifyCodeSchema } from '../../../functions/domain/schemas/account.js';
import { formatMobileNumber } from '../../../functions/domain/text.js';
import { formatCountdown } from '../../../functions/domain/time.js';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { Text, TextField } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  useRequestCodeMutation,
  useSignInMutation,
  useVerifyCodeMutation,
} from '../../store/api/account';

function ResendButton({ phone }) {
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const [requestCode, request] = useRequestCodeMutation();
  const remainingMs = sentAt + SIGN_IN.resendIntervalMs - now;

  async function resendCode() {
    const { error } = await requestCode({ phone });
    if (!error) setSentAt(now);
  }

  return (
    <SubmitButton
      label={
        remainingMs > 0 ? `Send a new code in ${formatCountdown(remainingMs)}` : 'Send a new code'
      }
      variant="link"
      isCompact
      request={request}
      disabled={remainingMs > 0}
      onPress={resendCode}
    />
  );
}

export function CodeScreen({ route }) {
  const { phone } = route.params;
  const { control, handleSubmit } = useSchemaForm(verifyCodeSchema, { phone, code: '' });
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [signIn, signInRequest] = useSignInMutation();
  const request = verification.isSuccess ? signInRequest : verification;

  // The code is single-use, so a retry after verification reuses the token.
  const submitCode = handleSubmit(async (values) => {
    const { data } = verification.isSuccess ? verification : await verifyCode(values);
    if (data) await signIn(data.token);
  });

  return (
    <Screen
      title="Sign in"
      footer={<SubmitButton label="Verify" request={request} onPress={submitCode} />}
    >
      <Text variant="hero">Enter the code</Text>
      <Text tone="secondary">
        We sent it to {formatMobileNumber(phone)}. It is valid for 5 minutes.
      </Text>
      <FormField
        as={TextField}
        control={control}
        name="code"
        label="6-digit code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
      />
      <ResendButton phone={phone} />
    </Screen>
  );
}
