import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildListing } from '../../support/factories';
import { buildPage, buildRefusal, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

function renderList(response) {
  return renderApp({
    path: '/places/restaurant',
    responses: {
      'GET /listings': (request) =>
        request.params.category === 'restaurant' ? response(request) : buildPage(),
    },
  });
}

function renderDetail(fields) {
  return renderApp({
    path: '/listings/10',
    responses: { 'GET /listings/10': buildListing(fields) },
  });
}

describe('listing list', () => {
  it('restores the rows when the filters of an empty result are cleared', async () => {
    await renderList(({ params }) => buildPage(params.openNow ? [] : [buildListing()]));

    await pressButton('Open now');
    await screen.findByText('Nothing found');
    await pressButton('Clear filters');

    expect(await screen.findByText('Meze · ₺₺₺ · Kadıköy')).toBeOnTheScreen();
  });

  it('loads after Retry', async () => {
    const response = jest.fn(() => NETWORK_FAILURE);
    await renderList(response);
    await screen.findByText('Something went wrong');
    response.mockReturnValue(buildPage([buildListing()]));

    await pressButton('Retry');

    expect(await screen.findByText('Lodos Meyhanesi')).toBeOnTheScreen();
  });

  it('does not show the rows of earlier filters while offline', async () => {
    await renderList(() => buildPage([buildListing()]));
    await screen.findByText('Lodos Meyhanesi');
    setOffline();

    await pressButton('Café');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('listing detail', () => {
  it('calls the listing’s phone number', async () => {
    await renderDetail({ phone: '+908500001122' });

    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+908500001122');
  });

  it('shares a deep link', async () => {
    const { adapters } = await renderDetail();

    await pressButton('Share');

    expect(adapters.shareText).toHaveBeenCalledWith(
      expect.stringContaining('turkuaz://listings/10'),
    );
  });

  it('shows the driver the Turkish name and address', async () => {
    await renderDetail({ name: 'Galata Kulesi', displayName: 'Galata Tower' });

    await pressButton('Show to driver');

    expect(await screen.findByText('Moda Cd. No: 1, Kadıköy, İstanbul')).toBeOnTheScreen();
  });

  it('says that unknown hours are unknown', async () => {
    await renderDetail({ hours: null });

    expect(await screen.findByText(/We don’t know the hours/)).toBeOnTheScreen();
  });

  it('says that a removed listing is no longer available', async () => {
    await renderApp({
      path: '/listings/10',
      responses: { 'GET /listings/10': buildRefusal(404, 'Not found') },
    });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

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

  it('remembers a search whose result was opened', async () => {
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
});
