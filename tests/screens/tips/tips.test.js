import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildListing, buildTip } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

function renderTips(tip) {
  return renderApp({
    path: '/community?segment=tips',
    user: buildAccount(),
    responses: { 'GET /tips': buildPage([tip]) },
  });
}

function renderListingTipForm(listingFields) {
  return renderApp({
    path: '/tips/new?listingId=10',
    user: buildAccount(),
    responses: { 'GET /listings/10': buildListing(listingFields), 'POST /tips': buildTip() },
  });
}

describe('tip form', () => {
  it('refuses fewer than 10 characters', async () => {
    await renderApp({ path: '/tips/new', user: buildAccount() });

    await typeText('Your tip', 'Too short');
    await pressButton('Post tip');

    expect(await screen.findByText('Write at least 10 characters.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ path: '/tips/new', user: buildAccount() });

    await typeText('Your tip', 'Come before sunset.');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('posts the stars with a tip on a listing', async () => {
    const { listRequests } = await renderListingTipForm({ ownerId: null });
    await pressButton('4 stars');
    await typeText('Your tip', 'Come before sunset.');

    await pressButton('Post tip');

    expect(listRequests('POST /tips')[0].body).toEqual({
      text: 'Come before sunset.',
      listingId: '10',
      rating: 4,
    });
  });

  it('offers no stars to the owner of the listing', async () => {
    await renderListingTipForm({ ownerId: '1' });

    await screen.findByText('Lodos Meyhanesi');

    expect(screen.queryByRole('button', { name: '4 stars' })).toBeNull();
  });
});

describe('tip list', () => {
  it('disables writing while offline', async () => {
    await renderTips(buildTip());

    setOffline();

    expect(await screen.findByRole('button', { name: 'Write a tip' })).toBeDisabled();
  });

  it('deletes an own tip after a confirmation', async () => {
    const { listRequests } = await renderTips(buildTip({ userId: '1' }));

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton('Delete');

    await waitFor(() => expect(listRequests('DELETE /tips/20')).toHaveLength(1));
  });

  it('reports another member’s tip', async () => {
    const { listRequests } = await renderTips(buildTip());

    await pressButton('More options');
    await pressButton('Report');
    await pressButton('Spam or advertising', 'radio');
    await pressButton('Send report');

    await waitFor(() =>
      expect(listRequests('POST /reports')).toMatchObject([
        { body: { targetType: 'tip', targetId: '20', reason: 'spam' } },
      ]),
    );
  });
});
