import { useTranslation } from 'react-i18next';
import { ChipTabs } from '../ui';

export function PeriodChips({ value, onChange }) {
  const { t } = useTranslation('bookings');
  const options = ['current', 'past'].map((period) => ({
    value: period,
    label: t(`periods.${period}`),
  }));
  return <ChipTabs options={options} value={value} onChange={onChange} />;
}
