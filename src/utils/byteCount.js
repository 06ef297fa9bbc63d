import i18n from '../locales/i18n';
import { formatNumber } from './format';

export function formatByteCount(byteCount) {
  return byteCount < 1_000_000
    ? i18n.t('tools:savedCities.kilobytes', { value: Math.ceil(byteCount / 1000) })
    : i18n.t('tools:savedCities.megabytes', { value: formatNumber(byteCount / 1_000_000, 1) });
}
