import { formatRupees } from '../../../functions/domain/fares.js';
import { formatCount } from '../../../functions/domain/text.js';
import { DetailRow } from '../ui';

export function FareBreakdown({ seats, farePerSeat }) {
  return (
    <DetailRow
      label={`${formatCount(seats, 'seat')} × ${formatRupees(farePerSeat)}`}
      value={formatRupees(seats * farePerSeat)}
      valueVariant="price"
    />
  );
}
