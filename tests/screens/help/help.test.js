import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../support/factories';
import { buildArticle, buildTicket } from '../../support/guideFactories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

function renderTicket(status) {
  return renderApp({
    path: '/tickets/70',
    user: buildAccount(),
    responses: { 'GET /tickets/70': buildTicket({ status }) },
  });
}

describe('help desk', () => {
  it('links a guest to the articles on the app', async () => {
    await renderApp({
      path: '/help',
      responses: {
        'GET /articles': ({ params }) =>
          buildPage([buildArticle({ title: `Topic ${params.topic}` })]),
      },
    });

    expect(await screen.findByText('Topic app')).toBeOnTheScreen();
  });

  it('keeps a reply that could not be sent', async () => {
    await renderTicket('answered');
    await typeText('Your reply', 'Thank you');

    await pressButton('Send reply');

    await screen.findByText(/We can’t reach Turkuaz/);
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thank you');
  });

  it('saves an opened ticket for offline reading', async () => {
    await renderTicket('answered');

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('queryCache')).toContain('We moved it.'),
    );
  });

  it('offers no reply on a closed ticket', async () => {
    await renderTicket('closed');

    await screen.findByText('We moved it.');

    expect(screen.queryByLabelText('Your reply')).toBeNull();
  });

  it('leads from a closed ticket to a new one', async () => {
    await renderTicket('closed');

    await pressButton('New ticket');

    expect(await screen.findByLabelText('How can we help?')).toBeOnTheScreen();
  });
});
