import { formatCountdown } from '../../../functions/domain/time.js';
import { useNow } from '../../hooks/useNow';
import { Notice } from '../ui';

export function HoldCountdown({ booking, detail }) {
  const remainingMs = booking.holdExpiresAt - useNow();
  if (remainingMs <= 0) return <Notice tone="warning" message="Your seats are no longer held." />;
  return (
    <Notice
      tone="warning"
      message={`Seats held for ${formatCountdown(remainingMs)}`}
      detail={detail}
    />
  );
}
