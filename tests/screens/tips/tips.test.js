import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildTip } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

function renderTips(tip) {
  return renderApp({
    path: '/community?segment=tips',
    user: buildAccount(),
    responses: { 'GET /tips': buildPage([tip]) },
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
