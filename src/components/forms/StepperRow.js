import { useController } from 'react-hook-form';
import { ListRow, Stepper } from '../ui';

/** A row with a Stepper, bound to react-hook-form. */
export function StepperRow({ control, name, title, subtitle, limits }) {
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Stepper label={title} value={field.value} onChange={field.onChange} {...limits} />}
    />
  );
}
