import { Badge } from '../ui';

const BADGE_BY_STATUS = {
  pending_payment: { label: 'Awaiting payment', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  picked_up: { label: 'On board', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'info' },
};

export function BookingStatusBadge({ booking }) {
  return <Badge {...BADGE_BY_STATUS[booking.status]} />;
}
