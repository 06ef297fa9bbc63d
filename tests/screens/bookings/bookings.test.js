import { screen } from '@testing-library/react-native';
import { updateBookingSearch } from '../../../src/stores/bookingSearchStore';
import { buildBooking, buildHotel, buildOffer } from '../../support/bookingFactories';
import { buildAccount } from '../../support/factories';
import { buildPage, buildRefusal, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

const member = buildAccount();
const owner = buildAccount({ id: '2', role: 'business' });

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

  it('marks the voucher of a cancelled booking as invalid', async () => {
    await renderApp({
      path: '/bookings/40/voucher',
      user: member,
      responses: { 'GET /bookings/40': buildBooking({ status: 'cancelled' }) },
    });

    expect(await screen.findByText(/valid only while the booking is confirmed/)).toBeOnTheScreen();
  });

  it('tells the owner which listing is booked', async () => {
    await renderDetail(owner);

    expect(await screen.findByText('Erguvan Konağı')).toBeOnTheScreen();
  });
});
