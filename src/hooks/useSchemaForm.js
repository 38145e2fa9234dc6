import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/** A react-hook-form form validated by a domain schema. Submit handlers receive the parsed values. */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const { errors, isDirty } = form.formState;
  return { ...form, isDirty, hasFieldErrors: Object.keys(errors).length > 0 };
}
