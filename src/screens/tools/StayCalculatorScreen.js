import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StayResultCard } from '../../components/tools/StayResultCard';
import {
  Button,
  DateTimeField,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../components/ui';
import { editTripDates } from '../../modals/TripDatesModal';
import { useStayStore } from '../../stores/stayStore';
import { accents } from '../../theme';
import { countDaysBetween, formatDate, getTurkeyDate } from '../../utils/dates';
import { calculateStay } from '../../utils/stayRule';

const DATE_PATTERN = 'D MMM YYYY';

function TripRow({ stay, today }) {
  const { t } = useTranslation('tools');
  const { entryDate, exitDate } = stay;
  const end = exitDate ? formatDate(exitDate, DATE_PATTERN) : t('stay.now');
  return (
    <ListRow
      icon="airplane"
      color={accents.indigo}
      title={`${formatDate(entryDate, DATE_PATTERN)} – ${end}`}
      subtitle={t('stay.days', { count: countDaysBetween(entryDate, exitDate ?? today) + 1 })}
      onPress={() => editTripDates(stay)}
    />
  );
}

export function StayCalculatorScreen() {
  const { t } = useTranslation('tools');
  const stays = useStayStore((state) => state.stays);
  const today = getTurkeyDate();
  const [date, setDate] = useState(today);

  return (
    <Screen title={t('stay.title')}>
      <ScrollContent>
        <StayResultCard result={calculateStay(stays, { date, today })} />
        <DateTimeField
          mode="date"
          label={t('stay.countFrom')}
          hint={t('stay.countFromHint')}
          minDate={today}
          value={date}
          onChange={setDate}
        />
        <Section title={t('stay.trips')}>
          {stays.length > 0 ? (
            <RowGroup>
              {stays.map((stay, index) => (
                <TripRow key={index} stay={stay} today={today} />
              ))}
            </RowGroup>
          ) : (
            <Text color="textMuted">{t('stay.noTrips')}</Text>
          )}
          <Button icon="add" label={t('stay.addTrip')} onPress={editTripDates} />
        </Section>
        <Notice text={t('stay.rule')} />
        <Notice icon="lock-closed-outline" text={t('stay.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
