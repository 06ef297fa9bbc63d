import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Keyboard } from 'react-native';
import { updateBookingSearch } from '../../../src/stores/bookingSearchStore';
import { usePreferencesStore } from '../../../src/stores/preferencesStore';
import { buildHotel } from '../../support/bookingFactories';
import { buildListing } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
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

  it('shows the pin of an opened listing that is part of a cluster', async () => {
    await renderApp({
      path: '/listing-map?listingId=10&lat=40.99&lng=29.03',
      responses: { 'GET /map': { items: [MARKERS[1]] }, 'GET /listings/10': buildListing() },
    });

    expect(await screen.findByRole('button', { name: 'Restaurant' })).toBeOnTheScreen();
  });

  it('says that a partial result has more matches', async () => {
    await renderApp({
      path: '/map',
      responses: { 'GET /map': { items: MARKERS, isPartial: true } },
    });

    expect(await screen.findByText(/Zoom in to see more/)).toBeOnTheScreen();
  });

  it('moves to a new area without waiting for the native map', async () => {
    const { listRequests } = await renderMap();

    await act(async () =>
      usePreferencesStore
        .getState()
        .setArea({ kind: 'city', city: 'antalya', lat: 36.9, lng: 30.7 }),
    );

    const { west, east } = listRequests('GET /map').at(-1).params;
    expect((west + east) / 2).toBeCloseTo(30.7);
  });

  it('dismisses the keyboard, which would cover the card of a pressed pin', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderMap();

    await pressButton('Restaurant');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('the map of a hotel list', () => {
  const STAY = { from: '2099-07-10', to: '2099-07-13' };

  async function openHotelMap() {
    updateBookingSearch({ dates: STAY, guests: 3 });
    const hotel = buildHotel({ lat: 41.2, lng: 29.6 });
    const marker = { ...MARKERS[0], category: 'hotel', minPrice: 5000 };
    const { listRequests } = await renderApp({
      path: '/places/hotel',
      responses: {
        'GET /listings': buildPage([hotel]),
        'GET /listings/10': hotel,
        'GET /map': { items: [marker] },
      },
    });
    await pressButton('Max price');
    await pressButton('Up to ₺5,000', 'radio');
    await pressButton('Map');
    return { getMapParams: () => listRequests('GET /map').at(-1).params };
  }

  it('keeps the dates, guests and maximum price', async () => {
    const { getMapParams } = await openHotelMap();

    expect(getMapParams()).toMatchObject({ category: 'hotel', ...STAY, guests: 3, maxPrice: 5000 });
  });

  it('opens around the hotels of the list', async () => {
    const { getMapParams } = await openHotelMap();

    const { west, east } = getMapParams();
    expect((west + east) / 2).toBeCloseTo(29.6);
  });

  it('shows the price of the matching offer on the card', async () => {
    await openHotelMap();

    await pressButton('Hotel · ₺5,000');

    expect(await screen.findByText('From ₺5,000 a night')).toBeOnTheScreen();
  });

  it('removes a filter whose chip is pressed', async () => {
    const { getMapParams } = await openHotelMap();

    await pressButton('Remove filter: 10–13 Jul');

    expect(getMapParams()).toMatchObject({ guests: 3 });
    expect(getMapParams()).not.toHaveProperty('from');
  });

  it('drops the filters with the category', async () => {
    const { getMapParams } = await openHotelMap();

    await pressButton('Eat');

    expect(getMapParams()).not.toHaveProperty('guests');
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
