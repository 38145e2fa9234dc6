import { useIsOnline } from '../../hooks/useSession';
import { Button, Column, ErrorNotice, FieldError } from '../ui';

const RETRYABLE_REASONS = [
  'no_network',
  'server_error',
  'busy',
  'sms_failed',
  'payments_unavailable',
];

/**
 * The button of a server request. Shows the request's error, and becomes Retry if that can help.
 */
export function SubmitButton({
  label,
  request: { isLoading, error },
  hasFieldErrors,
  disabled,
  ...props
}) {
  const isOnline = useIsOnline();
  return (
    <Column>
      {hasFieldErrors ? (
        <FieldError message="Check the fields marked in red." />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={RETRYABLE_REASONS.includes(error?.reason) ? 'Retry' : label}
        isLoading={isLoading}
        disabled={disabled || !isOnline}
        {...props}
      />
    </Column>
  );
}
