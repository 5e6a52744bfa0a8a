import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field } from './field';
import { TextInput, type TextInputProps } from './text-input';

type TextFieldProps<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
};

/** A labelled text input, bound to the field `name` of a form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={inputProps.label} hint={hint} errorKey={fieldState.error?.message}>
          <TextInput
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            isInvalid={fieldState.invalid}
            {...inputProps}
          />
        </Field>
      )}
    />
  );
}
