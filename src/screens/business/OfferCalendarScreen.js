import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, MonthCalendar, Notice, QueryScreen, Text } from '../../components/ui';
import { useOfferCalendar, useSetBlockedDates } from '../../hooks/business/useOffers';
import { showSuccessToast } from '../../services/toast';
import { getTurkeyDate } from '../../utils/dates';

function BlockedDatesForm({ offerKey, calendar }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const saveDates = useSetBlockedDates();
  const [editedDates, setEditedDates] = useState(null);
  const blockedDates = editedDates ?? calendar.blockedDates;
  const markedDates = Object.fromEntries(
    [...blockedDates, ...calendar.bookedDates].map((date) => [
      date,
      { isSelected: blockedDates.includes(date), hasDot: calendar.bookedDates.includes(date) },
    ]),
  );

  function toggleDate(date) {
    setEditedDates(
      blockedDates.includes(date)
        ? blockedDates.filter((blockedDate) => blockedDate !== date)
        : [...blockedDates, date],
    );
  }

  function handleSuccess() {
    showSuccessToast(t('saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('calendar.title')}
      submitLabel={t('common:save')}
      summary={
        <Text variant="bodyStrong">
          {t('calendar.blockedCount', { count: blockedDates.length })}
        </Text>
      }
      isDirty={editedDates !== null}
      isBusy={saveDates.isPending}
      onSubmit={() => saveDates.mutate({ ...offerKey, blockedDates }, { onSuccess: handleSuccess })}
    >
      <Text role="heading" variant="section">
        {calendar.offerName}
      </Text>
      <Card>
        <MonthCalendar
          initialDate={getTurkeyDate()}
          minDate={getTurkeyDate()}
          markedDates={markedDates}
          onSelectDate={toggleDate}
        />
      </Card>
      <Notice icon="lock-closed-outline" text={t('calendar.blockHint')} />
      <Notice text={t('calendar.bookedHint')} />
    </FormScreen>
  );
}

export function OfferCalendarScreen({ route }) {
  const { t } = useTranslation('business');
  return (
    <QueryScreen query={useOfferCalendar(route.params)} title={t('calendar.title')}>
      {(calendar) => <BlockedDatesForm offerKey={route.params} calendar={calendar} />}
    </QueryScreen>
  );
}
