import { act, screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/hooks/moderation/useQueuePolling';
import { buildAccount } from '../../support/factories';
import { buildTicket } from '../../support/guideFactories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { changeAppState } from '../../support/phoneEvents';
import { pressButton, renderApp } from '../../support/renderApp';

function renderAsModerator(path, responses) {
  return renderApp({
    path,
    user: buildAccount({ role: 'moderator' }),
    responses: {
      'GET /moderation/counts': { tickets: 2, ads: 1 },
      'GET /moderation/tickets': buildPage(),
      ...responses,
    },
  });
}

/** Returns a response that is `firstBody` once and `laterBody` afterwards. */
function createChangingResponse(firstBody, laterBody) {
  return jest.fn().mockReturnValueOnce(firstBody).mockReturnValue(laterBody);
}

function advancePollInterval() {
  return act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => changeAppState('active'));

describe('moderation queues', () => {
  it('shows a new item without a refresh', async () => {
    await renderAsModerator('/moderation?queue=tickets', {
      'GET /moderation/tickets': createChangingResponse(buildPage(), buildPage([buildTicket()])),
    });

    await advancePollInterval();

    expect(await screen.findByText('Wrong pin')).toBeOnTheScreen();
  });

  it('updates the counts without a refresh', async () => {
    await renderAsModerator('/moderation?queue=tickets', {
      'GET /moderation/counts': createChangingResponse({ ads: 1 }, { ads: 4 }),
    });

    await advancePollInterval();

    expect(await screen.findByText('Ads · 4')).toBeOnTheScreen();
  });

  it('shows that an open ticket was closed by someone else', async () => {
    await renderAsModerator('/moderation/tickets/70', {
      'GET /moderation/tickets/70': createChangingResponse(
        buildTicket(),
        buildTicket({ status: 'closed' }),
      ),
    });

    await advancePollInterval();

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  it.each([
    ['the app is in the background', () => changeAppState('background')],
    ['another screen is focused', () => pressButton('Editors')],
  ])('stops polling while %s', async (_condition, leaveScreen) => {
    const { listRequests } = await renderAsModerator('/moderation?queue=tickets');
    await screen.findByText('All caught up');
    await leaveScreen();
    const requestCount = listRequests('GET /moderation/counts').length;

    await advancePollInterval();

    expect(listRequests('GET /moderation/counts')).toHaveLength(requestCount);
  });

  it('does not poll a queue that failed to load', async () => {
    const { listRequests } = await renderAsModerator('/moderation?queue=tickets', {
      'GET /moderation/tickets': buildRefusal(429, 'Try again later.'),
    });
    await screen.findByText('Try again later.');

    await advancePollInterval();

    expect(listRequests('GET /moderation/tickets')).toHaveLength(1);
  });

  it('shows the total of the queues in the profile menu', async () => {
    await renderAsModerator('/profile');

    expect(await screen.findByText('3 waiting')).toBeOnTheScreen();
  });
});
