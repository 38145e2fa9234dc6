import { Column, Icon, Row, Text } from '../ui';

function Stop({ icon, tone, label, note }) {
  return (
    <Row gap="md">
      <Icon name={icon} tone={tone} size={18} />
      <Column gap="xxs" fills>
        <Text>{label}</Text>
        {note && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function RouteSummary({ from, to, fromNote, toNote }) {
  return (
    <Column>
      <Stop icon="circle-slice-8" tone="success" label={from.label} note={fromNote} />
      <Stop icon="map-marker" tone="danger" label={to.label} note={toNote} />
    </Column>
  );
}
