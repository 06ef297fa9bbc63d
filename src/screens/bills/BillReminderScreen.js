import { useTranslation } from 'react-i18next';
import { ReminderForm } from '../../components/bills/ReminderForm';
import { QueryScreen } from '../../components/ui';
import { useReminders } from '../../hooks/bills/useBills';

function ExistingReminderForm({ reminderId }) {
  const { t } = useTranslation('bills');

  return (
    <QueryScreen query={useReminders()} title={t('form.title')}>
      {(reminders) => <ReminderForm reminder={reminders.find(({ id }) => id === reminderId)} />}
    </QueryScreen>
  );
}

/** Creates a reminder, or edits the one that `reminderId` names. */
export function BillReminderScreen({ route }) {
  const reminderId = route.params?.reminderId;

  return reminderId ? <ExistingReminderForm reminderId={reminderId} /> : <ReminderForm />;
}
