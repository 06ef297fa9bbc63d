import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildListing } from '../../support/factories';
import { buildPage, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';

function renderList(saveResponse) {
  return renderApp({
    path: '/places/restaurant',
    user: buildAccount(),
    responses: {
      'GET /listings': buildPage([buildListing()]),
      'PUT /favorites/listing/10': saveResponse,
    },
  });
}

describe('favorites', () => {
  it('fills the heart before the server answers', async () => {
    await renderList(() => new Promise(() => {}));

    await pressButton('Save Lodos Meyhanesi');

    expect(await screen.findByLabelText('Remove Lodos Meyhanesi from favorites')).toBeOnTheScreen();
  });

  it('rolls the heart back if saving fails', async () => {
    await renderList(NETWORK_FAILURE);

    await pressButton('Save Lodos Meyhanesi');
    await screen.findByText(/We can’t reach Turkuaz/);

    expect(await screen.findByLabelText('Save Lodos Meyhanesi')).toBeOnTheScreen();
  });

  it('marks a changed listing', async () => {
    const favorites = buildPage([{ id: '1', hasUpdate: true, listing: buildListing() }]);

    await renderApp({
      path: '/favorites',
      user: buildAccount(),
      responses: { 'GET /favorites/listings': favorites },
    });

    expect(await screen.findByText('Updated')).toBeOnTheScreen();
  });

  it('marks a favorite as seen when its listing opens', async () => {
    const { listRequests } = await renderApp({
      path: '/listings/10',
      user: buildAccount(),
      responses: {
        'GET /listings/10': buildListing(),
        'GET /favorites': { items: [{ targetType: 'listing', targetId: '10' }] },
        'POST /favorites/listing/10/seen': '',
      },
    });

    await waitFor(() => expect(listRequests('POST /favorites/listing/10/seen')).toHaveLength(1));
  });
});
