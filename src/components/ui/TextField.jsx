import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS, SIZE, SPACE } from '../../theme';
import { Field } from './Field';
import { Row } from './Flex';
import { Text } from './Text';

export function TextField({ label, hint, error, prefix, onChange, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="md">
        {prefix && <Text variant="heading">{prefix}</Text>}
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          onChangeText={onChange}
          style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
          contentStyle={inputProps.multiline && styles.multilineContent}
          outlineStyle={styles.outline}
          {...inputProps}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  singleLine: { height: SIZE.control },
  multiline: { minHeight: 2 * SIZE.control },
  multilineContent: { paddingTop: SPACE.md, paddingBottom: SPACE.md },
  outline: { borderRadius: RADIUS.card },
});
