import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { buildListing } from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';

jest.mock('expo-location');

const ISTANBUL = { lat: 41.0225, lng: 28.9805 };
const MARKERS = [
  { count: 1, listingId: '10', category: 'restaurant', lat: 40.99, lng: 29.03 },
  { count: 12, lat: 41.01, lng: 28.97 },
];

function renderMap() {
  return renderApp({
    path: '/map',
    responses: { 'GET /map': { items: MARKERS }, 'GET /listings/10': buildListing() },
  });
}

describe('map', () => {
  it('shows the card of a pressed pin', async () => {
    await renderMap();

    await pressButton('Restaurant');

    expect(await screen.findByText('Lodos Meyhanesi')).toBeOnTheScreen();
  });

  it('zooms to a pressed cluster', async () => {
    const { adapters } = await renderMap();

    await pressButton('12 places');

    expect(adapters.showRegion).toHaveBeenCalledWith({
      lat: 41.01,
      lng: 28.97,
      latDelta: 0.03,
      lngDelta: 0.03,
    });
  });
});

describe('Near me', () => {
  it('centres on the position', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 36.9, longitude: 30.7 },
    });
    const { adapters } = await renderMap();

    await pressButton('Near me');

    expect(adapters.showRegion).toHaveBeenCalledWith(
      expect.objectContaining({ lat: 36.9, lng: 30.7 }),
    );
  });

  it('centres on the city and offers the settings if the permission is denied', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    const { adapters } = await renderMap();

    await pressButton('Near me');
    await pressButton('Open settings');

    expect(adapters.showRegion).toHaveBeenCalledWith(expect.objectContaining(ISTANBUL));
    expect(adapters.openSettings).toHaveBeenCalled();
  });

  it('centres on the city with a message after a 10 s timeout', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const { adapters } = await renderMap();
    jest.useFakeTimers();

    await pressButton('Near me');
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText(/We couldn’t find your position/)).toBeOnTheScreen();
    expect(adapters.showRegion).toHaveBeenCalledWith(expect.objectContaining(ISTANBUL));
  });
});
