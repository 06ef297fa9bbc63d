import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editDayHours } from '../../../modals/DayHoursModal';
import { formatWeekday } from '../../../utils/dates';
import { formatDayHours } from '../../../utils/listingText';
import { WEEK_DAYS } from '../../../utils/openingHours';
import { ListRow, Notice, RowGroup } from '../../ui';

export function HoursStep({ form: { control } }) {
  const { t } = useTranslation('business');
  const { field } = useController({ control, name: 'hours' });
  const hours = field.value;
  const hasHours = hours.length > 0;

  async function editDay(editedDay) {
    const result = await editDayHours({
      day: editedDay,
      initialShifts: hasHours ? hours.filter(({ day }) => day === editedDay) : undefined,
    });
    if (result) {
      field.onChange([
        ...hours.filter(({ day }) => !result.days.includes(day)),
        ...result.days.flatMap((day) => result.shifts.map((shift) => ({ ...shift, day }))),
      ]);
    }
  }

  return (
    <>
      <Notice icon="time-outline" text={t('hours.hint')} />
      <RowGroup>
        {WEEK_DAYS.map((day) => (
          <ListRow
            key={day}
            title={formatWeekday(day)}
            subtitle={hasHours ? formatDayHours(hours, day) : t('notSet')}
            onPress={() => editDay(day)}
          />
        ))}
      </RowGroup>
    </>
  );
}
