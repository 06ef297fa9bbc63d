import { screen } from '@testing-library/react-native';
import { buildHotel } from '../../support/bookingFactories';
import { pressButton, renderApp } from '../../support/renderApp';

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
