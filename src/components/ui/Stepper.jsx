import { IconButton } from './Button';
import { Field } from './Field';
import { Row } from './Flex';
import { Text } from './Text';

export function Stepper({ label, error, value, max, onChange }) {
  const noun = label.toLowerCase();
  return (
    <Field error={error}>
      <Row isSpread>
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Row gap="lg">
          <IconButton
            icon="minus"
            label={`Fewer ${noun}`}
            disabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="heading" aria-live="polite">
            {value}
          </Text>
          <IconButton
            icon="plus"
            label={`More ${noun}`}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      </Row>
    </Field>
  );
}
