import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { buildPost } from '../../support/communityFactories';
import { buildAccount } from '../../support/factories';
import { openDeepLink } from '../../support/phoneEvents';
import { pressButton, renderApp, setOffline, typeText } from '../../support/renderApp';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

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

  it('pauses the video preview when another screen opens', async () => {
    await renderComposer();
    await addVideo();
    await pressButton('Play video');
    const player = createVideoPlayer.mock.results.at(-1).value;
    player.pause.mockClear();

    await openDeepLink('/about');

    expect(player.pause).toHaveBeenCalled();
  });

  it('restores a draft that was written offline', async () => {
    await renderComposer();
    setOffline();
    await typeText('Your post', 'From the ferry');

    await screen.unmountAsync();
    await renderComposer();

    expect(await screen.findByDisplayValue('From the ferry')).toBeOnTheScreen();
  });

  it('keeps no draft after its text is erased', async () => {
    await renderComposer();
    await typeText('Your post', 'From the ferry');
    await screen.findByText('Draft saved on this phone');

    await typeText('Your post', '');

    expect(screen.queryByText('Draft saved on this phone')).not.toBeOnTheScreen();
  });

  it('disables Add photo until the picked photos are ready', async () => {
    await renderComposer();
    launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));

    await pressButton('Add photo');
    await pressButton('Choose from library');

    expect(screen.getByRole('button', { name: /Add photo/ })).toBeDisabled();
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
