import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEnquiry } from '../../hooks/chat/useEnquiry';
import { callPhone, openExternalUrl } from '../../services/externalApps';
import { useMember } from '../../stores/sessionStore';
import { formatPhone } from '../../utils/format';
import { getLocalityName } from '../../utils/listingText';
import { ListingRow } from '../catalog/ListingRow';
import { Card, Column, IconButton, Row } from '../ui';
import { RequesterRow } from './RequesterRow';

function CallButton({ phone }) {
  const { t } = useTranslation('catalog');
  return (
    phone && (
      <IconButton
        variant="tint"
        icon="call"
        size={20}
        label={t('actions.call')}
        onPress={() => callPhone(phone)}
      />
    )
  );
}

function MemberCard({ request: { member, memberContact } }) {
  const { t } = useTranslation('business');
  const { phone, email } = memberContact ?? {};
  return (
    <Card>
      <RequesterRow
        member={member}
        subtitle={phone ? formatPhone(phone) : (email ?? t('requests.contactHidden'))}
      >
        {email && (
          <IconButton
            variant="tint"
            icon="mail"
            size={20}
            label={t('requests.sendEmail')}
            onPress={() => openExternalUrl(`mailto:${email}`)}
          />
        )}
        <CallButton phone={phone} />
      </RequesterRow>
    </Card>
  );
}

function BusinessCard({ request: { listing, listingPhone } }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { openEnquiry, isDisabled } = useEnquiry({ kind: 'listing', subjectId: listing.id });
  return (
    <Card isPadded={false}>
      <Row style={styles.business}>
        <Column fill>
          <ListingRow
            listing={listing}
            subtitle={getLocalityName(listing)}
            trailing={null}
            style={styles.listing}
            onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
          />
        </Column>
        <IconButton
          variant="tint"
          icon="chatbubble"
          size={20}
          label={t('messageAction')}
          disabled={isDisabled}
          onPress={openEnquiry}
        />
        <CallButton phone={listingPhone} />
      </Row>
    </Card>
  );
}

/** The other party of a booking or a taxi request, with the ways to contact them. */
export function CounterpartCard({ request }) {
  return useMember().id === request.userId ? (
    <BusinessCard request={request} />
  ) : (
    <MemberCard request={request} />
  );
}

const styles = StyleSheet.create({
  business: { paddingRight: 14 },
  listing: { paddingRight: 0 },
});
