import { screen, waitFor } from '@testing-library/react-native';
import { buildListing } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

describe('search', () => {
  it('searches all of Turkey if the city has no match', async () => {
    const { listRequests } = await renderApp({ path: '/search' });

    await typeText(/places/i, 'efes');

    await waitFor(() =>
      expect(listRequests('GET /listings').map(({ params }) => params)).toContainEqual({
        q: 'efes',
        cursor: null,
      }),
    );
  });

  it('stores a search whose result was opened', async () => {
    await renderApp({
      path: '/search',
      responses: {
        'GET /listings': buildPage([buildListing()]),
        'GET /listings/10': buildListing(),
      },
    });
    await typeText(/places/i, 'lodos');
    await pressButton(/^Lodos Meyhanesi/);
    await screen.findByText('Meze and fish.');

    await pressButton('Back');
    await pressButton('Clear search');

    expect(await screen.findByRole('button', { name: 'lodos' })).toBeOnTheScreen();
  });

  it('counts the places of the scope that the list shows', async () => {
    const listings = [buildListing(), buildListing({ id: '11', city: 'izmir' })];
    await renderApp({
      path: '/search',
      responses: {
        'GET /listings': ({ params }) => buildPage(params.city ? listings.slice(0, 1) : listings),
      },
    });

    await typeText(/places/i, 'lodos');
    await screen.findByRole('tab', { name: 'Places · 1' });
    await pressButton('All of Turkey');

    expect(await screen.findByRole('tab', { name: 'Places · 2' })).toBeOnTheScreen();
  });
});
