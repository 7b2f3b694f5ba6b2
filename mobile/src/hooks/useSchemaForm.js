import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ApiError } from '../api/errors';

/**
 * A react-hook-form checked by a schema from domain/. `form.submitTo(send)` gives the handler for
 * its button: it puts the server's field errors under their fields, and leaves any other failure
 * for `WriteError` to show.
 */
export function useSchemaForm(schema, defaultValues, options) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
    ...options,
  });
  form.submitTo = (send, onInvalid) =>
    form.handleSubmit(async values => {
      try {
        await send(values);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        Object.entries(error.fields ?? {}).forEach(([field, message], index) =>
          form.setError(field, { message }, { shouldFocus: index === 0 }),
        );
      }
    }, onInvalid);
  return form;
}
