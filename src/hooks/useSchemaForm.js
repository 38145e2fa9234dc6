import { get, set, useForm } from 'react-hook-form';

// @hookform/resolvers resolves to CommonJS under Metro, which bundles react-hook-form twice.
function validateValues(schema, values) {
  const { data = {}, error } = schema.safeParse(values);
  const errors = {};
  for (const { path, code, message } of error?.issues ?? []) {
    const name = path.join('.');
    if (!get(errors, name)) set(errors, name, { type: code, message });
  }
  return { values: data, errors };
}

/**
 * A react-hook-form form validated by a domain schema. Submit handlers receive the parsed values.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: (values) => validateValues(schema, values), defaultValues });
  const { errors, isDirty } = form.formState;
  return { ...form, isDirty, hasFieldErrors: Object.keys(errors).length > 0 };
}
