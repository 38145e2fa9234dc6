import { formatCount } from '../../../functions/domain/text.js';
import { Field, Icon, Row, Touchable } from '../ui';

export function StarField({ value, error, onChange }) {
  return (
    <Field error={error}>
      <Row role="radiogroup" aria-label="Rating" isSpread>
        {[1, 2, 3, 4, 5].map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={formatCount(stars, 'star')}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
          >
            <Icon name={stars <= value ? 'star' : 'star-outline'} tone="gold" size={48} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}
