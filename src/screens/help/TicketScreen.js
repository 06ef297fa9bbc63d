import { useTranslation } from 'react-i18next';
import { TicketView } from '../../components/help/TicketView';
import { WriteButton } from '../../components/ui';

export function TicketScreen({ navigation, route }) {
  const { t } = useTranslation('help');
  const newTicketButton = (
    <WriteButton
      icon="create-outline"
      label={t('newTicket')}
      onPress={() => navigation.replace('NewTicket')}
    />
  );

  return (
    <TicketView
      ticketId={route.params.ticketId}
      viewerRole="member"
      closedAction={newTicketButton}
    />
  );
}
