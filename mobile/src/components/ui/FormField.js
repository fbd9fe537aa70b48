import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to react-hook-form. `errorMessage` is text, or a function from the field's error to text. */
export function FormField({ control, name, errorMessage, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const getMessage = () => (typeof errorMessage === 'function' ? errorMessage(error) : (errorMessage ?? error.message));

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && getMessage()}
      {...fieldProps}
    />
  );
}
