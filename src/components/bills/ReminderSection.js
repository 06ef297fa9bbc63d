import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReminders } from '../../hooks/bills/useBills';
import { useMember } from '../../stores/sessionStore';
import { accents } from '../../theme';
import { getDueStatus } from '../../utils/billSchedule';
import { Card, InlineQueryView, ListRow, Section, SkeletonList, WriteButton } from '../ui';
import { ReminderCard } from './ReminderCard';

function NoReminders() {
  const { t } = useTranslation('bills');
  return (
    <Card isPadded={false}>
      <ListRow
        icon="notifications"
        color={accents.green}
        title={t('noReminders.title')}
        subtitle={t('noReminders.message')}
      />
    </Card>
  );
}

function ReminderCards() {
  return (
    <InlineQueryView
      query={useReminders()}
      skeleton={<SkeletonList shape="text" count={1} isPadded={false} />}
    >
      {(reminders) =>
        reminders.length === 0 ? (
          <NoReminders />
        ) : (
          [...reminders]
            .sort((first, second) => getDueStatus(first).dayCount - getDueStatus(second).dayCount)
            .map((reminder) => <ReminderCard key={reminder.id} reminder={reminder} />)
        )
      }
    </InlineQueryView>
  );
}

export function ReminderSection() {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  const member = useMember();
  return (
    <Section
      title={t('reminders')}
      action={
        <WriteButton
          variant="link"
          label={t('add')}
          aria-label={t('addReminder')}
          onPress={() => navigation.navigate('BillReminder')}
        />
      }
    >
      {member ? <ReminderCards /> : <NoReminders />}
    </Section>
  );
}
