import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildBooking,
  buildListingDetails,
  buildOffer,
  buildOwnedListing,
} from '../../support/bookingFactories';
import { buildAccount, buildListing } from '../../support/factories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

const user = buildAccount({ role: 'business' });
const MODA = {
  text: 'Moda Caddesi No: 14, Kadıköy, Istanbul',
  lat: 40.98,
  lng: 29.02,
  city: 'istanbul',
  district: 'Kadıköy',
};

async function pressButtons(...labels) {
  for (const label of labels) {
    await pressButton(label);
  }
}

describe('add business', () => {
  async function openContactStep({ category = 'Restaurant', response = buildOwnedListing() } = {}) {
    const result = await renderApp({
      path: '/add-business',
      user,
      responses: { 'GET /geocode/reverse': MODA, 'POST /listings': response },
    });
    await typeText('Name', 'Defne');
    await pressButtons(
      category,
      'Continue',
      /^Find the address/,
      'Choose on the map',
      'Use this point',
    );
    await screen.findByDisplayValue('Moda Caddesi No: 14');
    await pressButton('Continue');
    await typeText('Phone', '444 0 000');
    return result;
  }

  it('submits a split shift that was copied to all days', async () => {
    const { listRequests } = await openContactStep();

    await pressButtons(
      'Continue',
      /^Monday/,
      'Add another shift',
      'Copy to all days',
      'Continue',
      'Continue',
      'Send for review',
    );

    const { body } = listRequests('POST /listings')[0];
    expect(body).toMatchObject({ name: 'Defne', district: 'Kadıköy', lat: MODA.lat });
    expect(body.hours).toHaveLength(14);
  });

  it('requires a permit number for housing', async () => {
    await openContactStep({ category: 'Home' });

    await pressButton('Continue');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  it('goes back one step and keeps its input', async () => {
    await openContactStep();

    await pressButton('Back');

    expect(await screen.findByDisplayValue('Moda Caddesi No: 14')).toBeOnTheScreen();
  });

  it('returns to the step of a field that the server refuses', async () => {
    await openContactStep({
      response: buildRefusal(422, 'Refused.', { website: 'Enter a web address.' }),
    });

    await pressButtons('Continue', 'Continue', 'Continue', 'Send for review');

    expect(await screen.findByText('Enter a web address.')).toBeOnTheScreen();
  });

  it('opens a closed day as closed', async () => {
    await openContactStep();

    await pressButtons('Continue', /^Monday/, 'Done', /^Sunday/);

    expect(screen.getByRole('tab', { name: 'Closed' })).toBeSelected();
  });

  it('sends a corrected field without repeating the later steps', async () => {
    const { listRequests } = await openContactStep({
      response: buildRefusal(422, 'Refused.', { website: 'Enter a web address.' }),
    });
    await pressButtons('Continue', 'Continue', 'Continue', 'Send for review');

    await typeText('Website', 'example.com');
    await pressButton('Send for review');

    expect(listRequests('POST /listings')[1].body.website).toBe('example.com');
  });
});

describe('my listings', () => {
  function renderListing(category, responses) {
    const listing = buildOwnedListing({ details: buildListingDetails({ category }) });
    return renderApp({
      path: '/my-listings/10',
      user,
      responses: {
        'GET /me/listings/10': listing,
        'GET /listings/10/offers': { items: [buildOffer()] },
        ...responses,
      },
    });
  }

  it('shows the reason of a rejection', async () => {
    const listing = buildOwnedListing({ status: 'rejected', rejectReason: 'Wrong city.' });
    await renderApp({
      path: '/my-listings',
      user,
      responses: { 'GET /me/listings': buildPage([listing]) },
    });

    expect(await screen.findByText('Wrong city.')).toBeOnTheScreen();
  });

  it('saves an edit from any step', async () => {
    const { listRequests } = await renderListing('restaurant', {
      'PUT /listings/10': buildOwnedListing(),
    });

    await pressButtons('Edit details', 'Contact');
    await typeText('Website', 'example.com');
    await pressButton('Send for review');

    expect(listRequests('PUT /listings/10')[0].body).toMatchObject({
      name: 'Lodos Meyhanesi',
      website: 'example.com',
    });
  });

  it.each([
    ['restaurant', 'Hide listing', { isHidden: true }],
    ['taxi', 'On duty', { isOnDuty: true }],
  ])('lets a %s switch on "%s"', async (category, label, expectedBody) => {
    const { listRequests } = await renderListing(category, {
      'PATCH /listings/10': buildOwnedListing(),
    });
    const toggle = await screen.findByLabelText(label);

    await act(async () => fireEvent(toggle, 'valueChange', true));

    expect(listRequests('PATCH /listings/10')[0].body).toEqual(expectedBody);
  });

  it('shows why a request cannot be accepted', async () => {
    await renderListing('hotel', {
      'GET /listings/10/bookings': buildPage([buildBooking({ userId: '3' })]),
      'POST /bookings/40/confirm': buildRefusal(409, 'Fully booked.'),
    });

    await pressButton('Accept');

    expect(await screen.findByText('Fully booked.')).toBeOnTheScreen();
  });

  it('adds an offer with a price in Turkish notation', async () => {
    const { listRequests } = await renderListing('hotel', {
      'POST /listings/10/offers': { id: '31' },
    });

    await pressButton('Offers', 'tab');
    await pressButton('Add an offer');
    await typeText('Name', 'Garden room');
    await typeText('Price per night', '1.250,50');
    await pressButton('Save');

    expect(listRequests('POST /listings/10/offers')[0].body).toEqual({
      name: 'Garden room',
      price: 1250.5,
      capacity: 2,
      quantity: 1,
    });
  });

  it('blocks a date of an offer', async () => {
    const path = '/listings/10/offers/30/calendar';
    const { listRequests } = await renderListing('hotel', {
      [`GET ${path}`]: { offerName: 'Sea-view double', blockedDates: [], bookedDates: [] },
      [`PUT ${path}`]: '',
    });

    await pressButton('Offers', 'tab');
    await pressButtons(/^Block dates/, 'Next month', /, 10 /, 'Save');

    expect(listRequests(`PUT ${path}`)[0].body.blockedDates).toEqual([
      expect.stringMatching(/-10$/),
    ]);
  });

  it('sends a claim with its evidence', async () => {
    const { listRequests } = await renderApp({
      path: '/listings/10/claim',
      user,
      responses: { 'POST /listings/10/claims': { id: '1' } },
    });

    await typeText('Phone', '444 0 000');
    await typeText(/^How can we check/, 'I am the manager.');
    await pressButton('Send for review');

    expect(listRequests('POST /listings/10/claims')[0].body).toEqual({
      phone: '444 0 000',
      evidence: 'I am the manager.',
      permitNumber: '',
    });
  });

  it('asks for the permit number in a claim on housing', async () => {
    await renderApp({
      path: '/listings/10/claim',
      user,
      responses: { 'GET /listings/10': buildListing({ category: 'housing' }) },
    });

    expect(await screen.findByLabelText('Rental permit number')).toBeOnTheScreen();
  });

  it('shows a refused quantity beside its field', async () => {
    await renderListing('hotel', {
      'PUT /listings/10/offers/30': buildRefusal(409, 'Refused.', { quantity: 'Too few.' }),
    });
    await pressButton('Offers', 'tab');

    await pressButtons(/^Sea-view double/, 'Save');

    expect(await screen.findByText('Too few.')).toBeOnTheScreen();
  });

  it('discards a rejected edit after a confirmation', async () => {
    const { listRequests } = await renderListing('restaurant', {
      'GET /me/listings/10': buildOwnedListing({ status: 'rejected', rejectReason: 'Wrong city.' }),
      'DELETE /me/listings/10/revision': buildOwnedListing(),
    });

    await pressButtons('Discard changes', 'Discard changes');

    expect(listRequests('DELETE /me/listings/10/revision')).toHaveLength(1);
  });
});
