import { FormTextField } from '../ui';

export function FormUrlField(props) {
  return (
    <FormTextField
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
