import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { buildMemberProfile, buildPost } from '../../support/communityFactories';
import { buildAccount } from '../../support/factories';
import { buildPage, buildRefusal } from '../../support/mockApi';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function renderFeed(posts, responses) {
  return renderApp({
    path: '/community',
    user: buildAccount(),
    responses: { 'GET /posts': buildPage(posts), ...responses },
  });
}

function renderComposer({ isEnabled = true, responses } = {}) {
  const videoUpload = { isEnabled, maxSeconds: 60, maxMegabytes: 300 };
  return renderApp({
    path: '/posts/new',
    user: buildAccount(),
    responses: { 'GET /config': { senders: ['email'], videoUpload }, ...responses },
  });
}

async function addVideo(fields) {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      {
        uri: 'file:///cache/clip.mov',
        mimeType: 'video/quicktime',
        duration: 60_020,
        fileSize: 1e6,
        ...fields,
      },
    ],
  });
  await pressButton(/Add video/);
  await pressButton('Choose from library');
}

function buildVideoPost(id) {
  return buildPost({
    id,
    media: [
      { id, type: 'video', url: `${id}.mp4`, thumbUrl: `${id}.jpg`, width: 1280, height: 720 },
    ],
  });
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
    const posts = ['31', '32'].map(buildVideoPost);
    await renderFeed(posts);
    await screen.findAllByText('Sunset in Moda');

    act(() =>
      screen.UNSAFE_getByType(FlashList.type).props.onViewableItemsChanged({
        viewableItems: posts.slice(0, visibleCount).map((item, index) => ({ item, index })),
      }),
    );

    expect(screen.queryAllByRole('button', { name: 'Pause video' })).toHaveLength(expectedCount);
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

describe('post composer', () => {
  it('explains that video upload is off', async () => {
    await renderComposer({ isEnabled: false });

    expect(await screen.findByText(/Video upload is turned off/)).toBeOnTheScreen();
  });

  it.each([
    [{ duration: 75_000 }, /at most 60 seconds/],
    [{ fileSize: 4e8 }, /larger than 300 MB/],
  ])('refuses a library video with %o', async (fields, expectedMessage) => {
    await renderComposer();

    await addVideo(fields);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('publishes a video of 60 s and deletes the draft’s copy', async () => {
    const { adapters, listRequests } = await renderComposer({
      responses: { 'POST /media': { id: 'video-id' }, 'POST /posts': buildPost() },
    });

    await addVideo();
    await pressButton('Post');

    await waitFor(() => expect(adapters.files.deleteDraftFile).toHaveBeenCalledWith('clip.mov'));
    expect(listRequests('POST /posts')).toMatchObject([
      { body: { mediaIds: ['video-id'], audience: 'friends' } },
    ]);
  });

  it('restores a draft that was written offline', async () => {
    await renderComposer();
    setOffline();
    await typeText('Your post', 'From the ferry');

    await screen.unmountAsync();
    await renderComposer();

    expect(await screen.findByDisplayValue('From the ferry')).toBeOnTheScreen();
  });

  it('erases the draft and its files at sign-out', async () => {
    const { adapters } = await renderComposer({ responses: { 'POST /auth/sign-out': '' } });
    await addVideo();
    await screen.findByText('Draft saved on this phone');

    await pressButton('Back');
    // React Navigation gives tabs the button role on iOS.
    await pressButton(/^Profile/, /button|tab/);
    await pressButton('Sign out');
    await pressButton('Sign out');

    await waitFor(() => expect(adapters.files.clearDraftFiles).toHaveBeenCalled());
    expect(await AsyncStorage.getItem('drafts')).not.toContain('clip.mov');
  });
});
