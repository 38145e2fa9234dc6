import { locatePoint, STATE_NAMES } from '../../../functions/domain/area/index.js';
import { Icon, Row, Text, useAnnouncement } from '../ui';

function describeLocation({ status, state }) {
  if (status === 'inside')
    return { label: `In ${STATE_NAMES[state]}`, icon: 'check-circle', tone: 'success' };
  return { label: 'Outside the service area', icon: 'map-marker-off', tone: 'danger' };
}

export function AreaStatus({ point }) {
  const { label, icon, tone } = describeLocation(locatePoint(point));
  useAnnouncement(label);
  return (
    <Row role="status">
      <Icon name={icon} tone={tone} size={22} />
      <Text variant="strong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
