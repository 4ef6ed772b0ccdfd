import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A text field whose value and error come from react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...text
}: FormFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...text}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
