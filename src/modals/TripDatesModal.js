import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateTimeField, Notice, RowGroup, Sheet, SwitchRow } from '../components/ui';
import { openModal } from '../stores/modalStore';
import { useStayStore } from '../stores/stayStore';
import { addDays, getTurkeyDate } from '../utils/dates';
import { confirmAction } from './ConfirmModal';

const MAX_DAYS_FROM_TODAY = 3 * 365;

function getErrorKey({ entryDate, exitDate }, today) {
  if (exitDate === null) {
    return entryDate > today ? 'stay.futureEntry' : null;
  }
  return exitDate < entryDate ? 'stay.exitBeforeEntry' : null;
}

function TripDatesModal({ stay: previousStay, onClose }) {
  const { t } = useTranslation('tools');
  const { saveStay, removeStay } = useStayStore();
  const today = getTurkeyDate();
  const [stay, setStay] = useState(previousStay ?? { entryDate: today, exitDate: today });
  const errorKey = getErrorKey(stay, today);
  const dateProps = {
    mode: 'date',
    minDate: addDays(today, -MAX_DAYS_FROM_TODAY),
    maxDate: addDays(today, MAX_DAYS_FROM_TODAY),
  };

  function handleSave() {
    saveStay(stay, previousStay);
    onClose();
  }

  function handleDelete() {
    removeStay(previousStay);
    onClose();
  }

  async function confirmDeletion() {
    if (
      await confirmAction({
        title: t('stay.deleteTitle'),
        message: t('common:cannotUndo'),
        confirmLabel: t('common:delete'),
      })
    ) {
      handleDelete();
    }
  }

  const buttons = (
    <>
      <Button label={t('common:save')} disabled={Boolean(errorKey)} onPress={handleSave} />
      {previousStay && (
        <Button variant="danger" label={t('stay.deleteTrip')} onPress={confirmDeletion} />
      )}
    </>
  );

  return (
    <Sheet title={t('stay.trip')} footer={buttons} onClose={onClose}>
      <DateTimeField
        {...dateProps}
        label={t('stay.entry')}
        value={stay.entryDate}
        onChange={(entryDate) => setStay({ ...stay, entryDate })}
      />
      {stay.exitDate && (
        <DateTimeField
          {...dateProps}
          label={t('stay.exit')}
          value={stay.exitDate}
          onChange={(exitDate) => setStay({ ...stay, exitDate })}
        />
      )}
      {errorKey && <Notice tone="danger" icon="alert-circle-outline" text={t(errorKey)} />}
      <RowGroup>
        <SwitchRow
          title={t('stay.ongoing')}
          value={stay.exitDate === null}
          onValueChange={(isOngoing) => setStay({ ...stay, exitDate: isOngoing ? null : today })}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Edits a trip of the 90/180-day calculator, or without `stay` adds one. */
export function editTripDates(stay) {
  return openModal(TripDatesModal, { stay });
}
