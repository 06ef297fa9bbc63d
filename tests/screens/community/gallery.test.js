import { screen, waitFor } from '@testing-library/react-native';
import { buildGalleryPhoto } from '../../support/communityFactories';
import { buildAccount } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp } from '../../support/renderApp';

describe('gallery', () => {
  it('lets a guest open a photo and share its full-size file', async () => {
    const photo = buildGalleryPhoto();
    const { adapters } = await renderApp({
      path: '/community',
      responses: { 'GET /gallery': buildPage([photo]) },
    });

    await pressButton(photo.caption);
    await pressButton('Share');

    expect(adapters.files.shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: photo.url }),
    );
  });

  it('shows the author why a photo was rejected', async () => {
    await renderApp({
      path: '/gallery/40',
      user: buildAccount(),
      responses: {
        'GET /gallery/40': buildGalleryPhoto({
          userId: '1',
          status: 'rejected',
          rejectReason: 'Out of focus',
        }),
      },
    });

    expect(await screen.findByText('Out of focus')).toBeOnTheScreen();
  });

  it('requires a photo in the form', async () => {
    await renderApp({ path: '/gallery/new', user: buildAccount() });

    await pressButton('Send for review');

    expect(await screen.findByText('Add a photo.')).toBeOnTheScreen();
  });

  it('lets a moderator approve a pending photo', async () => {
    const { listRequests } = await renderApp({
      path: '/moderation?queue=photos',
      user: buildAccount({ role: 'moderator' }),
      responses: {
        'GET /moderation/gallery': buildPage([buildGalleryPhoto({ status: 'pending' })]),
      },
    });

    await pressButton('Approve');

    await waitFor(() =>
      expect(listRequests('POST /moderation/gallery/40/approve')).toHaveLength(1),
    );
  });
});
