import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function RowLayout({ icon, label, children, ...props }) {
  return (
    <Touchable {...props}>
      <Row gap="md">
        <Icon name={icon} tone="gold" size={22} />
        <Column fills>
          <Text>{label}</Text>
        </Column>
        {children}
      </Row>
    </Touchable>
  );
}

export function LinkRow({ children, ...props }) {
  return (
    <RowLayout {...props}>
      {children}
      <Icon name="chevron-right" tone="hint" />
    </RowLayout>
  );
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <RowLayout role="switch" aria-checked={value} onPress={() => onChange(!value)} {...props}>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        tone={value ? 'gold' : 'hint'}
        size={44}
      />
    </RowLayout>
  );
}
