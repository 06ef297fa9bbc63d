import { screen } from '@testing-library/react-native';
import { buildListing } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

describe('banners', () => {
  it('labels one banner in a list of four places', async () => {
    const banner = {
      id: '1',
      title: 'Sail with us',
      photo: { url: 'https://api.test/a.jpg' },
      listingId: '10',
      url: null,
    };
    await renderApp({
      path: '/places/restaurant',
      responses: {
        'GET /listings': buildPage(['1', '2', '3', '4'].map((id) => buildListing({ id }))),
        'GET /ads/banners': { items: [banner] },
      },
    });

    expect(await screen.findAllByText('Sponsored')).toHaveLength(1);
  });
});
