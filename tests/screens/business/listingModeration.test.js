import { screen } from '@testing-library/react-native';
import { buildListingDetails } from '../../support/bookingFactories';
import { buildAccount, buildAuthor, buildListing } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

const moderator = buildAccount({ role: 'moderator' });

describe('listing moderation', () => {
  function renderQueue() {
    const buildDetails = (close) =>
      buildListingDetails({ hours: [{ day: 5, open: '12:00', close }] });
    const revision = {
      id: '7',
      owner: buildAuthor(),
      previousDetails: buildDetails('23:00'),
      details: buildDetails('02:00'),
      createdAt: '2026-07-01T09:00:00.000Z',
    };
    return renderApp({
      path: '/moderation',
      user: moderator,
      responses: {
        'GET /moderation/counts': { listings: 1 },
        'GET /moderation/revisions': buildPage([revision]),
        'POST /moderation/revisions/7/reject': '',
      },
    });
  }

  it('counts a queue on its chip', async () => {
    await renderQueue();

    expect(await screen.findByText('Listings · 1')).toBeOnTheScreen();
  });

  it('shows only what an edit changed', async () => {
    await renderQueue();

    expect(await screen.findByLabelText(/: was /)).toHaveAccessibleName(
      'Friday hours: was 12:00–23:00, now 12:00–02:00',
    );
  });

  it('rejects with a reason', async () => {
    const { listRequests } = await renderQueue();

    await pressButton('Reject');
    await typeText('Reason', 'Wrong hours.');
    await pressButton('Reject');

    expect(listRequests('POST /moderation/revisions/7/reject')[0].body).toEqual({
      reason: 'Wrong hours.',
    });
  });

  it('edits a listing with no owner and no phone', async () => {
    const { listRequests } = await renderApp({
      path: '/moderation/listings',
      user: moderator,
      responses: {
        'GET /moderation/listings': buildPage([buildListing()]),
        'GET /moderation/listings/10': buildListingDetails({ phone: null }),
        'PUT /moderation/listings/10': '',
      },
    });

    await pressButton(/^Lodos Meyhanesi/);
    await screen.findByDisplayValue('Lodos Meyhanesi');
    await pressButton('Contact');
    await pressButton('₺ Budget');
    await pressButton('Publish');

    expect(listRequests('PUT /moderation/listings/10')[0].body).toMatchObject({
      phone: '',
      priceLevel: 1,
    });
  });

  it('opens the editor from the menu of a listing with no owner', async () => {
    await renderApp({
      path: '/listings/10',
      user: moderator,
      responses: {
        'GET /listings/10': buildListing(),
        'GET /moderation/listings/10': buildListingDetails(),
      },
    });

    await pressButton('More options');
    await pressButton('Edit details');

    expect(await screen.findByDisplayValue('Lodos Meyhanesi')).toBeOnTheScreen();
  });
});
