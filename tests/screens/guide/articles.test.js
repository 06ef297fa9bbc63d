import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildArticle } from '../../support/guideFactories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

function renderArticle(fields) {
  return renderApp({
    path: '/articles/30',
    responses: { 'GET /articles/30': buildArticle(fields) },
  });
}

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

  it('replaces an image with its alternative text', async () => {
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
