import { Badge } from '../ui';

const BADGE_BY_STATE = {
  none: { label: 'Needed', tone: 'secondary' },
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export function VerificationBadge({ state }) {
  return <Badge {...BADGE_BY_STATE[state]} />;
}
