import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FaqLinks } from '../../components/help/FaqLinks';
import { TicketCard } from '../../components/help/TicketCard';
import {
  Card,
  Column,
  FloatingButton,
  HeadedList,
  IconButton,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SkeletonList,
  WriteButton,
} from '../../components/ui';
import { useTickets } from '../../hooks/help/useTickets';
import { useMember } from '../../stores/sessionStore';

function NoTickets() {
  const { t } = useTranslation('help');
  return (
    <Card isPadded={false}>
      <ListRow icon="chatbubbles" title={t('noTickets.title')} subtitle={t('noTickets.message')} />
    </Card>
  );
}

function MemberHelp() {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  return (
    <HeadedList
      query={useTickets('member')}
      header={
        <Column gap={16}>
          <FaqLinks />
          <Section title={t('yourTickets')} />
        </Column>
      }
      renderItem={(ticket) => (
        <TicketCard
          ticket={ticket}
          onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
        />
      )}
      skeleton={<SkeletonList shape="text" count={2} isPadded={false} />}
      empty={<NoTickets />}
    />
  );
}

export function HelpScreen({ navigation }) {
  const { t } = useTranslation('help');
  const member = useMember();
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          variant="header"
          icon="search"
          label={t('guide:search.title')}
          onPress={() => navigation.navigate('GuideSearch')}
        />
      }
    >
      {member ? (
        <MemberHelp />
      ) : (
        <ScrollContent contentStyle={styles.guestContent}>
          <FaqLinks />
          <NoTickets />
        </ScrollContent>
      )}
      <FloatingButton
        as={WriteButton}
        icon="create-outline"
        label={t('newTicket')}
        onPress={() => navigation.navigate('NewTicket')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  guestContent: { paddingBottom: 120 },
});
