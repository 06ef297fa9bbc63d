import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildOperator, buildTaxiRequest, GALATA, KUZGUNCUK } from '../../support/bookingFactories';
import { buildAccount } from '../../support/factories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

const member = buildAccount();
const owner = buildAccount({ id: '2', role: 'business' });
const OFF_DUTY_OPERATOR = { listing: buildOperator({ isOnDuty: false }), phone: '+908500001122' };
const DECLINED_REQUEST = buildTaxiRequest({
  status: 'declined',
  closedBy: 'owner',
  closedAt: '2026-07-01T09:01:00.000Z',
});

describe('taxi', () => {
  it('offers Call for an operator off duty', async () => {
    await renderApp({
      path: '/taxi',
      responses: { 'GET /taxi-operators': { items: [OFF_DUTY_OPERATOR] } },
    });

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
        'GET /taxi/50': DECLINED_REQUEST,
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

  it('shows the date of a step that was not today', async () => {
    await renderApp({
      path: '/taxi/50',
      user: member,
      responses: { 'GET /taxi/50': buildTaxiRequest() },
    });

    expect(await screen.findByText(/^Wed, 1 Jul.*12:00$/)).toBeOnTheScreen();
  });

  it('leads to the phone numbers if no other operator is on duty', async () => {
    await renderApp({
      path: '/taxi/50',
      user: member,
      responses: {
        'GET /taxi/50': DECLINED_REQUEST,
        'GET /taxi-operators': { items: [OFF_DUTY_OPERATOR] },
      },
    });

    await pressButton('Find an operator to call');

    expect(await screen.findByRole('tab', { name: 'Order a taxi' })).toBeSelected();
  });

  it('refetches the operators after a refused request', async () => {
    const otherOperator = { listing: buildOperator({ id: '11' }), phone: null };
    const listOperators = jest.fn(() => ({ items: [otherOperator] }));
    await renderApp({
      path: '/taxi/50',
      user: member,
      responses: {
        'GET /taxi/50': DECLINED_REQUEST,
        'GET /taxi-operators': listOperators,
        'POST /taxi': buildRefusal(409, 'Off duty.'),
      },
    });
    await screen.findByRole('button', { name: /^Send to / });
    listOperators.mockReturnValue({ items: [] });

    await pressButton(/^Send to /);

    expect(await screen.findByText(/^No other operator is on duty/)).toBeOnTheScreen();
  });

  it('offers Call for an operator on duty while offline', async () => {
    const operator = { listing: buildOperator(), phone: '+908500001122' };
    await renderApp({ path: '/taxi', responses: { 'GET /taxi-operators': { items: [operator] } } });
    await screen.findByRole('button', { name: 'Request taxi' });

    setOffline();

    expect(await screen.findByRole('button', { name: 'Call' })).toBeEnabled();
  });

  it('leads from an empty history to the operators', async () => {
    await renderApp({
      path: '/taxi?segment=trips',
      user: member,
      responses: { 'GET /taxi': buildPage() },
    });

    await pressButton('Order a taxi');

    expect(screen.getByRole('tab', { name: 'Order a taxi' })).toBeSelected();
  });
});
