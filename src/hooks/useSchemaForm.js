import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/** A react-hook-form form validated by a domain schema. Submit handlers receive the parsed values. */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  return { ...form, hasFieldErrors: Object.keys(form.formState.errors).length > 0 };
}
