import { screen, waitFor } from '@testing-library/react-native';
import { buildEvent } from '../../support/guideFactories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';

describe('events', () => {
  it('adds an event to the phone’s calendar', async () => {
    const event = buildEvent();
    const { adapters } = await renderApp({
      path: '/events/40',
      responses: { 'GET /events/40': event },
    });

    await pressButton('Add to calendar');

    expect(adapters.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({
        startDate: new Date(event.startsAt),
        location: 'Moda pier, Istanbul',
      }),
    );
  });

  it('shares an event with its time in Turkey and its link', async () => {
    const { adapters } = await renderApp({
      path: '/events/40',
      responses: { 'GET /events/40': buildEvent() },
    });

    await pressButton('Share');

    expect(adapters.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/20:00–22:00.*turkuaz:\/\/events\/40/s),
    );
  });

  it('fetches the calendar’s dates again on retry', async () => {
    const refusal = buildRefusal(429, 'Try again later.');
    const { listRequests } = await renderApp({
      path: '/events',
      responses: { 'GET /events': refusal, 'GET /events/dates': refusal },
    });

    await pressButton('Retry');

    await waitFor(() => expect(listRequests('GET /events/dates')).toHaveLength(2));
  });

  it('shows one message for a city with no events', async () => {
    await renderApp({ path: '/events', responses: { 'GET /events': buildPage() } });

    await screen.findByText('No events coming up');

    expect(screen.queryByText(/on this day/)).toBeNull();
  });

  it('offers upcoming events on a day with none', async () => {
    await renderApp({
      path: '/events',
      responses: { 'GET /events': ({ params }) => buildPage(params.date ? [] : [buildEvent()]) },
    });

    expect(await screen.findByText('Coming up')).toBeOnTheScreen();
  });
});
