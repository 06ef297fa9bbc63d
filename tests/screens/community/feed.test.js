import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildMemberProfile, buildPost } from '../../support/communityFactories';
import { buildAccount } from '../../support/factories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { openDeepLink, pressAndroidBackButton } from '../../support/phoneEvents';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

function renderFeed(posts, responses) {
  return renderApp({
    path: '/community',
    user: buildAccount(),
    responses: { 'GET /posts': buildPage(posts), ...responses },
  });
}

function buildPhotoPost() {
  const media = ['31', '32'].map((id) => ({
    id,
    type: 'photo',
    url: `${id}.jpg`,
    width: 800,
    height: 600,
  }));
  return buildPost({ media });
}

function buildVideoPost(id) {
  return buildPost({
    id,
    media: [
      { id, type: 'video', url: `${id}.mp4`, thumbUrl: `${id}.jpg`, width: 1280, height: 720 },
    ],
  });
}

/** Reports the first `postCount` posts as visible. */
function showPosts(postCount) {
  const viewableItems = Array.from({ length: postCount }, (_value, index) => ({ index }));
  act(() =>
    screen.UNSAFE_getByType(FlashList.type).props.onViewableItemsChanged({ viewableItems }),
  );
}

describe('feed', () => {
  it('suggests members to follow while it is empty', async () => {
    const { listRequests } = await renderFeed([], {
      'GET /me/suggestions': buildPage([buildMemberProfile()]),
    });

    await pressButton('Follow');

    expect(listRequests('PUT /members/2/follow')).toHaveLength(1);
  });

  it('shows a like at once and rolls it back after a refusal', async () => {
    let respond;
    await renderFeed([buildPost()], {
      'PUT /posts/30/like': () => new Promise((resolve) => (respond = resolve)),
    });

    await pressButton('Like, 4');
    await screen.findByRole('button', { name: 'Remove like, 5' });
    await act(async () => respond(buildRefusal(404, 'This is no longer available.')));

    expect(await screen.findByRole('button', { name: 'Like, 4' })).toBeOnTheScreen();
  });

  it('deletes an own post after a confirmation', async () => {
    const { listRequests } = await renderFeed([buildPost({ userId: '1' })]);

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton('Delete');

    await waitFor(() => expect(listRequests('DELETE /posts/30')).toHaveLength(1));
  });

  it.each([
    [2, 1],
    [0, 0],
  ])('with %i videos on screen, plays %i', async (visibleCount, expectedCount) => {
    await renderFeed(['31', '32'].map(buildVideoPost));
    await screen.findAllByText('Sunset in Moda');

    showPosts(visibleCount);

    expect(screen.queryAllByRole('button', { name: 'Pause video' })).toHaveLength(expectedCount);
  });

  it('opens the tapped photo full screen', async () => {
    await renderFeed([buildPhotoPost()]);

    await pressButton('Photo 2 of 2');

    expect(within(await screen.findByLabelText('Photos')).getByText('2 / 2')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes the photo viewer with the back button', async () => {
      await renderFeed([buildPhotoPost()]);
      await pressButton('Photo 1 of 2');

      await pressAndroidBackButton();

      expect(screen.queryByLabelText('Photos')).not.toBeOnTheScreen();
    });
  }

  it('stops a video when another screen opens', async () => {
    await renderFeed([buildVideoPost('31')]);
    await screen.findByText('Sunset in Moda');
    showPosts(1);
    await screen.findByRole('button', { name: 'Pause video' });

    await openDeepLink('/about');

    expect(screen.queryByLabelText('Pause video', { includeHiddenElements: true })).toBeNull();
  });

  it('opens a post of the feed while offline', async () => {
    await renderFeed([buildPost()]);
    await screen.findByText('Sunset in Moda');
    setOffline();

    await pressButton('Comments, 0');

    await screen.findByRole('heading', { name: 'Comments' });
    expect(screen.getByText('Sunset in Moda')).toBeOnTheScreen();
  });

  it('sends a comment again with the same client key', async () => {
    const { listRequests } = await renderFeed([buildPost()], { 'GET /posts/30': buildPost() });
    await pressButton('Comments, 0');
    await typeText('Write a comment', 'Lovely');

    await pressButton('Send');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    await pressButton('Send');

    const [firstRequest, secondRequest] = listRequests('POST /posts/30/comments');
    expect(firstRequest.body.clientKey).toEqual(expect.any(String));
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('keeps a comment that could not be sent', async () => {
    await renderFeed([buildPost()], {
      'GET /posts/30': buildPost(),
      'GET /posts/30/comments': buildPage(),
      'POST /posts/30/comments': buildRefusal(429, 'Too many attempts.'),
    });
    await pressButton('Comments, 0');

    await typeText('Write a comment', 'Lovely');
    await pressButton('Send');

    expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lovely')).toBeOnTheScreen();
  });
});
