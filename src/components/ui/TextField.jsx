import { useState } from 'react';
import { TextInput } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE, TYPOGRAPHY, usePalette } from '../../theme';
import { Field } from './Field';
import { Row } from './Flex';
import { Text } from './Text';

export function TextField({ label, hint, error, prefix, onChange, ...inputProps }) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="md">
        {prefix && <Text variant="heading">{prefix}</Text>}
        <TextInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={palette.hint}
          selectionColor={palette.accent}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            error && styles.invalid,
          ]}
          {...inputProps}
        />
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.text,
  },
  multiline: { minHeight: 2 * SIZE.control, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  focused: {
    borderColor: palette.gold,
    outlineColor: palette.gold,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: palette.danger,
    outlineColor: palette.danger,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
