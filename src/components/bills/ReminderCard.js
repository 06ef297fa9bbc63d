import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { UTILITIES } from '../../constants/utilities';
import { useDeleteReminder, useReminderProvider } from '../../hooks/bills/useBills';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { showActions } from '../../modals/ActionsModal';
import { copyText } from '../../services/externalApps';
import { createThemedStyles } from '../../theme';
import { formatDueIn, getDueStatus, getReminderTitle } from '../../utils/billSchedule';
import { Badge, Button, Card, Column, Icon, IconButton, Row, Text } from '../ui';

export function ReminderCard({ reminder }) {
  const { t } = useTranslation('bills');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const deleteMutation = useDeleteReminder();
  const { dayCount, isSoon } = getDueStatus(reminder);
  const title = getReminderTitle(reminder);
  const openWebPage = useOpenWebPage();
  const provider = useReminderProvider(reminder);
  const actions = [
    {
      icon: 'create',
      label: t('common:edit'),
      disabled: isOffline,
      onPress: () => navigation.navigate('BillReminder', { reminderId: reminder.id }),
    },
    useDeleteAction({
      title: t('deleteTitle'),
      onDelete: () => deleteMutation.mutate(reminder.id),
    }),
  ];

  function copyNumber() {
    copyText(reminder.subscriberNo.replaceAll(' ', ''));
  }

  function startPayment() {
    copyNumber();
    openWebPage(provider.url);
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Icon name={UTILITIES[reminder.utility].icon} size={20} color="onSelected" />
        <Column fill>
          <Text variant="cardTitle" color="onSelected">
            {title}
          </Text>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          color="onSelected"
          label={t('common:moreOptions')}
          style={styles.iconButton}
          onPress={() => showActions({ title, actions })}
        />
      </Row>
      <Column>
        <Text variant="caption" color="onSelected">
          {t('subscriberNo')}
        </Text>
        <Row gap={0}>
          <Text variant="section" color="onSelected" style={styles.number}>
            {reminder.subscriberNo}
          </Text>
          <IconButton
            icon="copy-outline"
            size={20}
            color="onSelected"
            label={t('copyNumber')}
            style={styles.iconButton}
            onPress={copyNumber}
          />
        </Row>
      </Column>
      <Row justify="space-between" wrap>
        <Text variant="label" color="onSelected">
          {t('everyMonth', { day: reminder.dueDay })}
        </Text>
        <Badge tone={isSoon ? 'warning' : 'primary'} label={formatDueIn(dayCount)} />
      </Row>
      {provider && (
        <Button isCompact variant="surface" label={t('copyAndPay')} onPress={startPayment} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10, padding: 16, backgroundColor: colors.selected },
  number: { flexShrink: 1 },
  iconButton: { marginVertical: -10, marginRight: -10 },
}));
