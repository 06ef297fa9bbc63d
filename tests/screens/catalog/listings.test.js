import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { buildAccount, buildListing } from '../../support/factories';
import { buildPage, buildRefusal, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp, setOffline } from '../../support/renderApp';

jest.mock('expo-location');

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

  it('does not treat the nearest order as a filter', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 41, longitude: 29 } });
    await renderList(() => buildPage());

    await pressButton('Recommended');
    await pressButton('Nearest', 'radio');

    await screen.findByRole('button', { name: 'Nearest' });
    expect(screen.getByText('Nothing is listed here in Istanbul yet.')).toBeOnTheScreen();
  });

  it('opens the city picker from an empty list without filters', async () => {
    await renderList(() => buildPage());

    await pressButton('Choose another city');

    expect(await screen.findByText('Choose a city')).toBeOnTheScreen();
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

  it('does not offer Report to the owner', async () => {
    await renderApp({
      path: '/listings/10',
      user: buildAccount(),
      responses: { 'GET /listings/10': buildListing({ ownerId: '1' }) },
    });

    await pressButton('More options');

    await screen.findByRole('button', { name: 'Show to driver' });
    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });
});
