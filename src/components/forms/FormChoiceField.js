import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../ui';

/** A ChoiceField bound to react-hook-form. Each of `values` is labelled `labelPrefix.value`. */
export function FormChoiceField({ control, name, values, labelPrefix, ...props }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <ChoiceField
      options={values.map((value) => ({ value, label: t(`${labelPrefix}.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
      {...props}
    />
  );
}
