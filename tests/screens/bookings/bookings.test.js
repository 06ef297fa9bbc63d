import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { updateBookingSearch } from '../../../src/stores/bookingSearchStore';
import {
  buildBooking,
  buildHotel,
  buildOffer,
  buildOperator,
  buildTaxiRequest,
  GALATA,
  KUZGUNCUK,
} from '../../support/bookingFactories';
import { buildAccount } from '../../support/factories';
import { buildPage, buildRefusal, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

const member = buildAccount();
const owner = buildAccount({ id: '2', role: 'business' });

describe('stay search', () => {
  it('opens Housing cheapest first', async () => {
    const { listRequests } = await renderApp({ path: '/places/housing' });

    await screen.findByText('Nothing found');

    expect(listRequests('GET /listings').at(-1).params).toMatchObject({
      category: 'housing',
      sort: 'price',
    });
  });

  it('searches by the chosen dates, guests and price', async () => {
    const { listRequests } = await renderApp({ path: '/places/hotel' });

    for (const label of [
      'Dates',
      'Next month',
      /, 10 /,
      /, 13 /,
      'Done',
      'Guests',
      'Increase: Guests',
      'Done',
      'Max price',
    ]) {
      await pressButton(label);
    }
    await pressButton('Up to ₺2,000', 'radio');

    expect(listRequests('GET /listings').at(-1).params).toMatchObject({
      from: expect.stringMatching(/-10$/),
      to: expect.stringMatching(/-13$/),
      guests: 3,
      maxPrice: 2000,
    });
  });

  it('offers a claim instead of Book on a hotel with no owner', async () => {
    await renderApp({
      path: '/listings/10',
      responses: { 'GET /listings/10': buildHotel({ ownerId: null, minPrice: null }) },
    });

    expect(await screen.findByText('Is this your business?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });
});

describe('booking form', () => {
  async function renderForm({ listing, offer, response = buildBooking() } = {}) {
    updateBookingSearch({ dates: { from: '2099-07-10', to: '2099-07-13' }, guests: 2 });
    const result = await renderApp({
      path: '/listings/10/book',
      user: member,
      responses: {
        'GET /listings/10': buildHotel(listing),
        'GET /listings/10/offers': { items: [buildOffer(offer)] },
        'POST /bookings': response,
        'GET /bookings': buildPage(),
      },
    });
    await screen.findByText('Sea-view double');
    return result;
  }

  it('prices the dates of the search', async () => {
    await renderForm({ offer: { price: 45.9 } });

    expect(screen.getByText('10–13 Jul · 3 nights')).toBeOnTheScreen();
    expect(screen.getAllByText('₺137.70')).toHaveLength(3);
  });

  it.each([
    [{ isAvailable: false }, 'This isn’t available on these dates.'],
    [{ capacity: 1 }, 'This option has room for 1 at most.'],
  ])('disables Submit for an offer with %j', async (offer, expectedError) => {
    await renderForm({ offer });

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('keeps the note when the server refuses the dates', async () => {
    await renderForm({ response: buildRefusal(422, 'That date has passed.') });
    await typeText('Note (optional)', 'We land late.');

    await pressButton('Submit');

    expect(await screen.findByText('That date has passed.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('We land late.')).toBeOnTheScreen();
  });

  it('retries with the same client key', async () => {
    const { listRequests } = await renderForm({ response: NETWORK_FAILURE });
    await pressButton('Submit');
    await screen.findByText(/We can’t reach Turkuaz/);

    await pressButton('Submit');

    const [first, retry] = listRequests('POST /bookings');
    expect(first.body.clientKey).toEqual(expect.any(String));
    expect(retry.body.clientKey).toBe(first.body.clientKey);
  });

  it('sends the office as the default pickup point of a rental', async () => {
    const { listRequests } = await renderForm({ listing: { category: 'rental' } });

    await pressButton('Submit');

    expect(listRequests('POST /bookings')[0].body.pickup).toEqual({
      lat: 40.99,
      lng: 29.03,
      text: 'Moda Cd. No: 1',
    });
  });
});

describe('booking detail', () => {
  const booking = buildBooking({ status: 'confirmed' });

  function renderDetail(user) {
    return renderApp({
      path: '/bookings/40',
      user,
      responses: { 'GET /bookings/40': booking, 'POST /bookings/40/cancel': booking },
    });
  }

  it('opens the voucher offline when only the list was loaded', async () => {
    await renderApp({
      path: '/bookings',
      user: member,
      responses: { 'GET /bookings': buildPage([booking]) },
    });
    await screen.findByText('Confirmed');
    setOffline();

    await pressButton(/Erguvan Konağı/);
    await pressButton('Voucher');

    expect(await screen.findByText('TK-000040')).toBeOnTheScreen();
  });

  it('adds the booked dates to the calendar', async () => {
    const { adapters } = await renderDetail(member);

    await pressButton('Add to calendar');

    const [{ startDate, endDate }] = adapters.calendar.addEvent.mock.calls[0];
    expect([startDate.getDate(), endDate.getDate()]).toEqual([10, 13]);
  });

  it('asks the member before cancelling', async () => {
    const { listRequests } = await renderDetail(member);
    await pressButton('Cancel booking');
    expect(listRequests('POST /bookings/40/cancel')).toHaveLength(0);

    await pressButton('Cancel booking');

    expect(listRequests('POST /bookings/40/cancel')).toHaveLength(1);
  });

  it('sends the owner’s reason with a cancellation', async () => {
    const { listRequests } = await renderDetail(owner);

    await pressButton('Cancel booking');
    await typeText('Reason', 'A pipe burst.');
    await pressButton('Cancel booking');

    expect(listRequests('POST /bookings/40/cancel')[0].body).toEqual({ reason: 'A pipe burst.' });
  });
});

describe('taxi', () => {
  it('offers Call for an operator off duty', async () => {
    const operator = { listing: buildOperator({ isOnDuty: false }), phone: '+908500001122' };
    await renderApp({ path: '/taxi', responses: { 'GET /taxi-operators': { items: [operator] } } });

    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+908500001122');
  });

  it('shows an error for a pickup beyond 100 km', async () => {
    const ankara = { text: 'Kızılay, Ankara', lat: 39.92, lng: 32.85 };
    await renderApp({
      path: '/listings/10/taxi',
      user: member,
      responses: { 'GET /listings/10': buildOperator(), 'GET /geocode': { items: [ankara] } },
    });

    await pressButton(/^Pickup:/);
    await typeText('Street, landmark or hotel', 'kizilay');
    await pressButton(ankara.text);

    expect(await screen.findByText(/must be within 100 km/)).toBeOnTheScreen();
  });

  it('sends a declined trip to another operator', async () => {
    const operators = [buildOperator(), buildOperator({ id: '11', displayName: 'Rıhtım Taksi' })];
    const { listRequests } = await renderApp({
      path: '/taxi/50',
      user: member,
      responses: {
        'GET /taxi/50': buildTaxiRequest({
          status: 'declined',
          closedBy: 'owner',
          closedAt: '2026-07-01T09:01:00.000Z',
        }),
        'GET /taxi-operators': { items: operators.map((listing) => ({ listing, phone: null })) },
        'POST /taxi': buildTaxiRequest(),
      },
    });

    await pressButton(/^Send to /);

    expect(listRequests('POST /taxi')[0].body).toMatchObject({
      operatorListingId: '11',
      pickup: GALATA,
      dropoff: KUZGUNCUK,
    });
  });

  it('accepts with the plate and the minutes to arrival', async () => {
    const { listRequests } = await renderApp({
      path: '/taxi/50',
      user: owner,
      responses: { 'GET /taxi/50': buildTaxiRequest(), 'POST /taxi/50/accept': buildTaxiRequest() },
    });

    await pressButton('Accept');
    await typeText('Number plate', '34 TKZ 07');
    await pressButton('10 min');
    await pressButton('Send the taxi');

    await waitFor(() =>
      expect(listRequests('POST /taxi/50/accept')[0].body).toEqual({
        plate: '34 TKZ 07',
        arrivalMinutes: 10,
      }),
    );
  });
});
