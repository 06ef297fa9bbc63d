import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { saveCity } from '../../../src/services/savedCityService';
import { useSavedCityStore } from '../../../src/stores/savedCityStore';
import { buildListing } from '../../support/factories';
import { buildArticle, buildEvent } from '../../support/guideFactories';
import { buildPage, mockApi, NETWORK_FAILURE } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

function renderArticle(fields) {
  return renderApp({
    path: '/articles/30',
    responses: { 'GET /articles/30': buildArticle(fields) },
  });
}

afterEach(() => useSavedCityStore.setState(useSavedCityStore.getInitialState()));

describe('article Markdown', () => {
  it.each([
    '[Tap](javascript:alert(1))',
    '[Tap](JaVaScRiPt:alert(1))',
    '[Tap](data:text/html,x)',
    '[Tap](file:///a)',
    '[Tap](intent://a)',
    '[Tap](http://a.example)',
    '[Tap](//a.example)',
    '[Tap](https://bank.example@a.example)',
    '[Tap](tel:*21*1#)',
    '[![Tap](https://a.example/a.png)](sms:1)',
    '<javascript:alert(1)>',
    'me@a.example',
    '<a href="https://a.example">Tap</a>',
  ])('makes no link of %s', async (body) => {
    await renderArticle({ body });

    await screen.findByText('Call a neighbourhood dealer.');

    expect(screen.queryByRole('link')).toBeNull();
  });

  it('shows a script as text', async () => {
    await renderArticle({ body: '<script>alert(1)</script>' });

    expect(await screen.findByText('<script>alert(1)</script>')).toBeOnTheScreen();
  });

  it('shows the text of an image in its place', async () => {
    await renderArticle({ body: '![A ferry](https://a.example/ferry.svg)' });

    expect(await screen.findByText('A ferry')).toBeOnTheScreen();
  });

  it('dials a tel link', async () => {
    await renderArticle({ body: '[Helpline](tel:157)' });

    await pressButton('Helpline', 'link');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:157');
  });

  it.each([
    ['https://www.office.example/apply', 'office.example'],
    ['turkuaz://emergency', 'Emergency'],
  ])('opens %s inside the app', async (href, expectedHeading) => {
    await renderArticle({ body: `[Tap](${href})` });

    await pressButton('Tap', 'link');

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('reports a link to a screen that does not exist', async () => {
    await renderArticle({ body: '[Tap](turkuaz://no/such/screen)' });

    await pressButton('Tap', 'link');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('guide', () => {
  it('says when an article is in another language', async () => {
    await renderArticle({ language: 'ru' });

    expect(await screen.findByText('This article is shown in Russian.')).toBeOnTheScreen();
  });

  it('groups the chosen audience by topic', async () => {
    const articles = [buildArticle(), buildArticle({ id: '31', topic: 'health' })];
    await renderApp({
      path: '/guide',
      responses: {
        'GET /articles': ({ params }) => buildPage(params.audience === 'resident' ? articles : []),
      },
    });

    await pressButton('Resident', 'tab');

    expect(await screen.findByRole('heading', { name: 'Health' })).toBeOnTheScreen();
  });

  it('expands a question to its short answer', async () => {
    await renderApp({ path: '/faq', responses: { 'GET /articles': buildPage([buildArticle()]) } });

    await pressButton('How do I order water?');

    expect(screen.getByText('Call a neighbourhood dealer.')).toBeOnTheScreen();
  });

  it('shows the articles of a search that matches no place or event', async () => {
    await renderApp({
      path: '/search',
      responses: { 'GET /events': buildPage(), 'GET /articles': buildPage([buildArticle()]) },
    });

    await typeText('Places, events, questions', 'order water');

    expect(await screen.findByText('Call a neighbourhood dealer.')).toBeOnTheScreen();
  });
});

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

  it('offers upcoming events on a day with none', async () => {
    await renderApp({
      path: '/events',
      responses: { 'GET /events': ({ params }) => buildPage(params.date ? [] : [buildEvent()]) },
    });

    expect(await screen.findByText('Coming up')).toBeOnTheScreen();
  });
});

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
