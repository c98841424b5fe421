import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import TextField, { type TextFieldProps } from '@/components/TextField';

export type FormTextFieldProps<Values extends FieldValues, Output = Values> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to react-hook-form. The schema supplies translated error messages. */
export default function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
