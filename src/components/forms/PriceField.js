import { createPriceRules } from '../../utils/price';
import { FormTextField, Text } from '../ui';

const LIRA_SIGN = '₺';

/** A form field whose value is the typed text of a price. Read it with `parsePrice`. */
export function PriceField({ limits, isOptional = false, ...props }) {
  return (
    <FormTextField
      name="price"
      inputMode="decimal"
      rules={createPriceRules({ ...limits, isOptional })}
      leading={
        <Text variant="cardTitle" color="textMuted">
          {LIRA_SIGN}
        </Text>
      }
      {...props}
    />
  );
}
