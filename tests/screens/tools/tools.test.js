import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { saveCity } from '../../../src/services/savedCityService';
import { useSavedCityStore } from '../../../src/stores/savedCityStore';
import { buildListing } from '../../support/factories';
import { buildArticle } from '../../support/guideFactories';
import { mockApi, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';

afterEach(() => useSavedCityStore.setState(useSavedCityStore.getInitialState()));

describe('tools', () => {
  it('calls 112 when no request succeeds', async () => {
    await renderApp({ path: '/emergency', responses: { 'GET /listings': NETWORK_FAILURE } });

    await pressButton(/Call 112/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  it('counts an added trip', async () => {
    await renderApp({ path: '/stay-calculator' });

    await pressButton('Add a trip');
    await pressButton('Save');

    expect(await screen.findByText(/^1 of 90 days used/)).toBeOnTheScreen();
  });

  it('reads an article from a saved city when the server is unreachable', async () => {
    mockApi({ 'GET /city-packs/istanbul': { articles: [buildArticle()], listings: [] } });
    await saveCity('istanbul');

    await renderApp({ path: '/articles/ordering-water' });

    expect(await screen.findByText('Ask for a damacana.')).toBeOnTheScreen();
  });

  it('removes a saved city after a confirmation', async () => {
    await renderApp({
      path: '/saved-cities',
      responses: { 'GET /city-packs/istanbul': { articles: [], listings: [buildListing()] } },
    });
    await pressButton('Save for offline use');
    await screen.findByText('1 place · 1 KB');

    await pressButton('Remove');
    await pressButton('Remove');

    expect(await screen.findByText('Save for offline use')).toBeOnTheScreen();
  });
});
