import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildListing } from '../../support/factories';
import { buildArticle, buildChannel, buildEvent } from '../../support/guideFactories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

function renderEditor(path, responses) {
  return renderApp({
    path: `/editors/${path}`,
    user: buildAccount({ role: 'moderator' }),
    responses,
  });
}

describe('editors', () => {
  const banner = {
    title: 'Sail with us',
    url: 'https://sail.example',
    city: null,
    startDate: '2027-07-01',
    endDate: '2027-07-31',
  };
  const provider = {
    name: 'Mavi Su',
    utility: 'water',
    city: 'izmir',
    serviceArea: 'Whole province',
  };
  const { startsAt, endsAt } = buildEvent();

  it.each([
    [
      'articles',
      buildArticle({
        body: 'Ask the dealer for a damacana.',
        tags: ['su', 'water'],
        linkedListings: [buildListing()],
      }),
      { slug: 'ordering-water', tags: ['su', 'water'], linkedListingIds: ['10'] },
    ],
    ['events', buildEvent(), { startsAt, endsAt, locationName: 'Moda pier' }],
    ['channels', buildChannel(), { kind: 'radio', pageUrl: 'https://channel.example' }],
    [
      'banners',
      { ...banner, photo: { id: 'a1', thumbUrl: 'https://api.test/a.jpg' } },
      { ...banner, photoId: 'a1' },
    ],
    ['providers', provider, provider],
  ])('keeps the values of unedited %s', async (resource, item, expectedBody) => {
    const { listRequests } = await renderEditor(`${resource}/form/1`, {
      [`GET /moderation/${resource}/1`]: item,
    });

    await pressButton('Save');

    await waitFor(() =>
      expect(listRequests(`PUT /moderation/${resource}/1`)).toMatchObject([{ body: expectedBody }]),
    );
  });

  it('shows the server’s refusal beside its field', async () => {
    await renderEditor('channels/form', {
      'POST /moderation/channels': buildRefusal(422, 'Refused', { pageUrl: 'Use https.' }),
    });
    await typeText('Name', 'Radyo Mavi');
    await typeText('Official player page', 'http://channel.example');

    await pressButton('Publish');

    expect(await screen.findByText('Use https.')).toBeOnTheScreen();
  });

  it('invites the first entry of an empty list', async () => {
    await renderEditor('events', { 'GET /moderation/events': buildPage() });

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('requires a banner’s image', async () => {
    await renderEditor('banners/form');

    await pressButton('Publish');

    expect(await screen.findByText('Add an image.')).toBeOnTheScreen();
  });

  it('deletes an item after a confirmation', async () => {
    const { listRequests } = await renderEditor('channels/form/50', {
      'GET /moderation/channels/50': buildChannel(),
    });

    await pressButton('Delete');
    await pressButton('Delete');

    await waitFor(() => expect(listRequests('DELETE /moderation/channels/50')).toHaveLength(1));
  });

  it('moves the end date of an event with a later start date', async () => {
    await renderEditor('events/form/40', { 'GET /moderation/events/40': buildEvent() });
    await pressButton(/^Start date/);

    await act(async () =>
      screen.UNSAFE_getByType('DateTimePicker').props.onClose(new Date('2099-07-20T09:00:00Z')),
    );

    expect(screen.getByRole('button', { name: /^End date.* 20 Jul/ })).toBeOnTheScreen();
  });
});
