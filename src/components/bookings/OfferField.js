import { useTranslation } from 'react-i18next';
import { pickOption } from '../../modals/OptionModal';
import { formatUnitPrice } from '../../utils/bookingText';
import { joinDetails } from '../../utils/format';
import { ListingRow } from '../catalog/ListingRow';
import { Button, Card, Field } from '../ui';

/** Shows the chosen `offer`, which is undefined if the listing has none. */
export function OfferField({ listing, offers, offer, error, onChange }) {
  const { t } = useTranslation('bookings');
  const kind = listing.category;

  async function chooseOffer() {
    const options = offers.map(({ id, name, price, capacity, isAvailable }) => ({
      value: id,
      label: name,
      description: joinDetails(
        formatUnitPrice(kind, price),
        t('capacity', { context: kind, capacity }),
        !isAvailable && t('unavailable'),
      ),
    }));
    const option = await pickOption({ title: t(`offerTitles.${kind}`), options, value: offer.id });
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <Field error={error}>
      <Card isPadded={false}>
        <ListingRow
          listing={{ ...listing, thumbUrl: offer?.photo?.thumbUrl ?? listing.thumbUrl }}
          title={offer?.name ?? listing.displayName}
          subtitle={
            offer
              ? joinDetails(listing.displayName, formatUnitPrice(kind, offer.price))
              : t('priceOnRequest')
          }
          trailing={
            offers.length > 1 && (
              <Button variant="link" label={t('common:change')} onPress={chooseOffer} />
            )
          }
        />
      </Card>
    </Field>
  );
}
