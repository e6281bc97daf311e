import { Controller, type Control } from 'react-hook-form';
import { Problem } from '../ui/Problem';
import { TextField, type TextFieldProps } from '../ui/TextField';
import type { AccountValues } from './accountModes';

interface AccountFieldProps extends TextFieldProps {
  control: Control<AccountValues>;
  name: keyof AccountValues;
  errorOnly?: boolean;
}

export const AccountField = ({
  control,
  name,
  errorOnly,
  ...props
}: AccountFieldProps) => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) =>
      errorOnly ? (
        <Problem text={fieldState.error?.message} />
      ) : (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          {...props}
        />
      )
    }
  />
);
