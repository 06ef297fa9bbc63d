import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BOOKABLE_CATEGORIES } from '../../constants/bookings';
import { useMember } from '../../stores/sessionStore';
import { formatPrice } from '../../utils/format';
import { OperatorButton } from '../taxi/OperatorButton';
import { BottomBar, Button, Column, WriteButton } from '../ui';
import { BarSummary } from './BarSummary';

function ActionBar({ title, subtitle, children }) {
  return (
    <BottomBar>
      <Column fill>
        <BarSummary title={title} subtitle={subtitle} />
      </Column>
      <Column fill>{children}</Column>
    </BottomBar>
  );
}

/** The main action of a listing that has an owner: manage, book, rent or request a taxi. */
export function ListingActionBar({ listing }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { id: listingId, category: context, minPrice } = listing;

  if (useMember()?.id === listing.ownerId) {
    return (
      <ActionBar
        title={t('business:yourListing')}
        subtitle={t(`business:statuses.${listing.status}`)}
      >
        <Button
          label={t('business:manage')}
          onPress={() => navigation.navigate('MyListing', { listingId }, { pop: true })}
        />
      </ActionBar>
    );
  }
  if (listing.category === 'taxi') {
    return (
      <ActionBar
        title={t(listing.isOnDuty ? 'taxi:onDuty' : 'taxi:offDuty')}
        subtitle={t('taxi:metered')}
      >
        <OperatorButton operator={listing} />
      </ActionBar>
    );
  }
  if (!BOOKABLE_CATEGORIES.includes(listing.category)) {
    return null;
  }
  return (
    <ActionBar
      title={minPrice && formatPrice(minPrice)}
      subtitle={t(minPrice ? 'lowestPrice' : 'priceOnRequest', { context })}
    >
      <WriteButton
        label={t('book', { context })}
        onPress={() => navigation.navigate('NewBooking', { listingId })}
      />
    </ActionBar>
  );
}
