import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTickets } from '../../hooks/help/useTickets';
import { EmptyQueue } from '../moderation/EmptyQueue';
import { PagedList, SegmentedControl, SkeletonList } from '../ui';
import { TicketCard } from './TicketCard';

const STATUSES = ['open', 'answered', 'closed'];

export function TicketQueue() {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const [status, setStatus] = useState('open');
  return (
    <PagedList
      query={useTickets('moderator', { status })}
      skeleton={<SkeletonList shape="text" />}
      header={
        <SegmentedControl
          options={STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      renderItem={(ticket) => (
        <TicketCard
          ticket={ticket}
          showsAuthor
          onPress={() => navigation.navigate('QueuedTicket', { ticketId: ticket.id })}
        />
      )}
      empty={<EmptyQueue />}
    />
  );
}
