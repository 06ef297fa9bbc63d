import { useForm, useWatch } from 'react-hook-form';
import { useBookingSearch } from '../../stores/bookingSearchStore';
import { findDateErrors, findOfferError } from '../../utils/bookingRules';
import { addDays, countDaysBetween, getTurkeyDate } from '../../utils/dates';
import { useOffers } from '../business/useOffers';

const KURUS_PER_LIRA = 100;

function computeTotal(offer, { from, to }) {
  return (Math.round(offer.price * KURUS_PER_LIRA) * countDaysBetween(from, to)) / KURUS_PER_LIRA;
}

/** Returns the offer `offerId`, or else the cheapest one that can be booked. */
function selectOffer(offers, { offerId, guests }) {
  return (
    offers.find(({ id }) => id === offerId) ??
    offers.find((offer) => !findOfferError(offer, guests)) ??
    offers[0]
  );
}

/** The state of the booking form. `quote` holds its dates and price, if the dates are valid. */
export function useBookingForm({ listing, initialOfferId }) {
  const kind = listing.category;
  const search = useBookingSearch();
  const form = useForm({
    defaultValues: {
      from: getTurkeyDate(),
      to: addDays(getTurkeyDate(), 1),
      ...search.dates,
      guests: search.guests ?? 1,
      offerId: initialOfferId,
      pickup: { lat: listing.lat, lng: listing.lng, text: listing.address ?? listing.name },
      note: '',
    },
  });
  const [from, to, guests, offerId] = useWatch({
    control: form.control,
    name: ['from', 'to', 'guests', 'offerId'],
  });
  const dateErrors = findDateErrors({ kind, from, to });
  const dates = dateErrors.from || dateErrors.to ? undefined : { from, to };
  const offersQuery = useOffers(listing.id, dates);
  const offer = selectOffer(offersQuery.data ?? [], { offerId, guests });
  const offerError = offer && findOfferError(offer, guests);

  function changeValue(name, value) {
    form.setValue(name, value, { shouldDirty: true, shouldTouch: true });
  }

  /** A start that passes the end moves the end too, unless the member has chosen the end. */
  function changeStartDate(date) {
    changeValue('from', date);
    if (date >= to && !form.getFieldState('to').isTouched) {
      form.setValue('to', addDays(date, countDaysBetween(from, to)));
    }
  }

  return {
    form,
    from,
    to,
    offersQuery,
    offer,
    quote: dates &&
      offersQuery.data && {
        kind,
        from,
        to,
        unitPrice: offer?.price,
        total: offer ? computeTotal(offer, dates) : null,
      },
    errors: { ...dateErrors, offer: offerError },
    changeValue,
    changeStartDate,
  };
}
