import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildAd } from '../../support/adFactories';
import { buildAccount } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

const seller = buildAccount({ id: '2' });

function renderOwnAds(ads, responses) {
  return renderApp({
    path: '/my-ads',
    user: seller,
    responses: { 'GET /me/ads': buildPage(ads), ...responses },
  });
}

describe('browsing ads', () => {
  it('restores the ads when the filters of an empty result are cleared', async () => {
    await renderApp({
      path: '/ads',
      responses: { 'GET /ads': ({ params }) => buildPage(params.category ? [] : [buildAd()]) },
    });

    await pressButton('Jobs');
    await pressButton('Clear filters');

    expect(await screen.findByText('₺9,500')).toBeOnTheScreen();
  });

  it('opens an ad of the list while offline', async () => {
    await renderApp({ path: '/ads', responses: { 'GET /ads': buildPage([buildAd()]) } });
    await screen.findByText('Three-seat sofa');
    setOffline();

    await pressButton(/Three-seat sofa/);

    expect(await screen.findByText('Two years old.')).toBeOnTheScreen();
  });

  it('calls a seller who chose the phone', async () => {
    await renderApp({
      path: '/ads/60',
      responses: { 'GET /ads/60': buildAd({ contactMethod: 'phone', phone: '+905320001122' }) },
    });

    await pressButton(/^Call/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+905320001122');
  });

  it('reports an ad', async () => {
    const { listRequests } = await renderApp({
      path: '/ads/60',
      user: buildAccount(),
      responses: { 'GET /ads/60': buildAd(), 'POST /reports': { id: '1' } },
    });

    await pressButton('Report');
    await pressButton(/spam/i, 'radio');
    await pressButton(/^Send/);

    expect(listRequests('POST /reports')[0].body).toMatchObject({
      targetType: 'ad',
      targetId: '60',
    });
  });
});

describe('new ad', () => {
  async function startAd(price) {
    await pressButton('New ad');
    await typeText('Title', 'Walnut bookcase');
    await pressButton('Furniture');
    await typeText('Price', price);
  }

  it('shows an inline error for the price 1.2.3', async () => {
    await renderOwnAds([]);
    await startAd('1.2.3');

    await pressButton('Send for review');

    expect(await screen.findByText(/^Enter an amount such as/)).toBeOnTheScreen();
  });

  it('shows a toast for a missing category, which can be scrolled out of view', async () => {
    await renderOwnAds([]);
    await pressButton('New ad');
    await typeText('Title', 'Walnut bookcase');

    await pressButton('Send for review');

    expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen();
  });

  it('restores a draft that was written offline', async () => {
    await renderOwnAds([]);
    setOffline();
    await startAd('18.000');

    await pressButton('Back');
    await pressButton('New ad');

    expect(await screen.findByDisplayValue('Walnut bookcase')).toBeOnTheScreen();
  });

  it('starts empty after an ad was saved with its form already closed', async () => {
    let respond;
    await renderOwnAds([], { 'POST /ads': () => new Promise((resolve) => (respond = resolve)) });
    await startAd('18.000');
    await pressButton('Send for review');
    await pressButton('Back');

    await act(async () => respond(buildAd()));
    await pressButton('New ad');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('starts empty after an ad was sent', async () => {
    await renderOwnAds([], { 'POST /ads': buildAd() });
    await startAd('18.000');
    await pressButton('Send for review');

    await pressButton('New ad');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('my ads', () => {
  it.each([
    ['active', 'Mark as sold', 'POST /ads/60/sold'],
    ['expired', 'Renew for 30 days', 'POST /ads/60/renew'],
  ])('offers an %s ad "%s"', async (status, label, route) => {
    const { listRequests } = await renderOwnAds([buildAd({ status })], { [route]: buildAd() });

    await pressButton(/^More options/);
    await pressButton(label);

    expect(listRequests(route)).toHaveLength(1);
  });

  it('edits an ad', async () => {
    const { listRequests } = await renderOwnAds([buildAd()], {
      'GET /ads/60': buildAd(),
      'PUT /ads/60': buildAd(),
    });

    await pressButton(/^More options/);
    await pressButton('Edit');
    await typeText('Price', '18.000');
    await pressButton('Send for review');

    expect(listRequests('PUT /ads/60')[0].body).toMatchObject({
      title: 'Three-seat sofa',
      price: 18000,
    });
  });
});

describe('ad moderation', () => {
  it('approves the version that the moderator saw', async () => {
    const { listRequests } = await renderApp({
      path: '/moderation?queue=ads',
      user: buildAccount({ role: 'moderator' }),
      responses: {
        'GET /moderation/ads': buildPage([buildAd({ status: 'pending', version: 3 })]),
        'POST /moderation/ads/60/approve': '',
      },
    });

    await pressButton('Approve');

    expect(listRequests('POST /moderation/ads/60/approve')[0].body).toEqual({ version: 3 });
  });
});
