import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../ui';

export function PeriodChips({ value, onChange }) {
  const { t } = useTranslation('bookings');
  return (
    <ChipRow>
      {['current', 'past'].map((period) => (
        <Chip
          key={period}
          label={t(`periods.${period}`)}
          isSelected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </ChipRow>
  );
}
