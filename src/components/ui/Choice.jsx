import { createThemedStyles, RADIUS, SPACE } from '../../theme';
import { Field } from './Field';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Choice({ option, isSelected, ...props }) {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.choice, isSelected && styles.selected]}
      {...props}
    >
      {option.icon && <Icon name={option.icon} tone={tone} />}
      <Text variant="smallStrong" tone={tone}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/**
 * `options` are `{ value, label, icon? }`. `hidesLabel` leaves the label to screen readers only.
 */
export function ChoiceField({ label, hidesLabel, error, options, value, onChange }) {
  return (
    <Field label={hidesLabel ? null : label} error={error}>
      <Row role="radiogroup" aria-label={label} wraps>
        {options.map((option) => (
          <Choice
            key={option.value}
            role="radio"
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function MultiChoiceField({ label, hint, error, options, value: selectedValues, onChange }) {
  const toggleValue = (value) =>
    onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );
  return (
    <Field label={label} hint={hint} error={error}>
      <Row role="group" aria-label={label} wraps>
        {options.map((option) => (
          <Choice
            key={option.value}
            role="checkbox"
            option={option}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.gold, backgroundColor: palette.selection },
}));
