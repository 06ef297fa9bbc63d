import i18n from '../locales/i18n';
import { formatPrice } from './format';

// The first pattern groups thousands with dots, as in Turkish; the second with commas.
const PRICE_PATTERNS = [
  /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
  /^(\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
];

/** Returns the lira amount in `text`, such as "1.250,50" or "45.90", or null if it is not one. */
export function parsePrice(text) {
  const compactText = text.replace(/[\s₺]/g, '');
  const match = PRICE_PATTERNS.map((pattern) => pattern.exec(compactText)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, lira, kurus = '0'] = match;
  return Number(`${lira.replace(/\D/g, '')}.${kurus}`);
}

/** Returns react-hook-form rules for a typed price. */
export function createPriceRules({ minimum, maximum, isOptional }) {
  return {
    validate(text) {
      if (!text.trim()) {
        return isOptional || i18n.t('form.required');
      }
      const price = parsePrice(text);
      if (price === null) {
        return i18n.t('business:price.invalid');
      }
      return (
        (price >= minimum && price <= maximum) ||
        i18n.t('business:price.outOfRange', {
          minimum: formatPrice(minimum),
          maximum: formatPrice(maximum),
        })
      );
    },
  };
}
