import { createThemedStyles, RADIUS, SIZE, SPACE } from '../../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" tone="danger">
      {message}
    </Text>
  );
}

export function Field({ label, hint, error, children, ...props }) {
  return (
    <Column gap="xs" {...props}>
      {label && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {hint && !error && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
      <FieldError message={error} />
    </Column>
  );
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder,
  icon,
  iconTone = 'gold',
  hasError,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      style={[styles.picker, hasError && styles.invalid]}
      {...props}
    >
      <Icon name={icon} tone={iconTone} />
      <Column gap="xxs" fills>
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        <Text tone={value ? 'text' : 'hint'} numberOfLines={1}>
          {value ?? placeholder}
        </Text>
      </Column>
      <Icon name="chevron-right" tone="hint" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.danger, borderWidth: 2 },
}));
