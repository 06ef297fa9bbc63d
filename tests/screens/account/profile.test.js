import { screen } from '@testing-library/react-native';
import { buildAd } from '../../support/adFactories';
import { buildBooking, buildOwnedListing } from '../../support/bookingFactories';
import { buildAccount } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';

function renderProfile(responses) {
  return renderApp({ path: '/profile', user: buildAccount(), responses });
}

describe('profile menu', () => {
  it('shows the status of the next booking', async () => {
    await renderProfile({ 'GET /bookings': buildPage([buildBooking({ status: 'confirmed' })]) });

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('shows the title of an active ad', async () => {
    const soldAd = buildAd({ id: '61', title: 'Bicycle', status: 'sold' });

    await renderProfile({ 'GET /me/ads': buildPage([soldAd, buildAd({ title: 'Sofa' })]) });

    expect(await screen.findByText('Sofa')).toBeOnTheScreen();
  });

  it('shows the open request count of all owned listings', async () => {
    await renderProfile({
      'GET /me/listings': buildPage([
        buildOwnedListing({ requestCount: 2 }),
        buildOwnedListing({ id: '11', requestCount: 1 }),
      ]),
    });

    expect(await screen.findByText(/^3 .*requests/)).toBeOnTheScreen();
  });

  it('opens the trip history from "My taxi trips"', async () => {
    await renderProfile({ 'GET /taxi': buildPage() });

    await pressButton('My taxi trips');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  it('says which contact a new one replaces', async () => {
    await renderApp({ path: '/profile/contacts/email', user: buildAccount() });

    expect(await screen.findByText(/replaces anna@turkuaz.test/)).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('lets a guest change the language', async () => {
    await renderApp({ path: '/preferences' });

    await pressButton('Türkçe', 'radio');

    expect(await screen.findByText('Dil ve görünüm')).toBeOnTheScreen();
  });
});
