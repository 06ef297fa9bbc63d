import { screen, waitFor } from '@testing-library/react-native';
import {
  buildConversation,
  buildGalleryPhoto,
  buildMeetCard,
  buildMeetProfile,
  buildMemberProfile,
} from '../../support/communityFactories';
import { buildAccount, buildAuthor, buildTip } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

function renderForMember(path, responses) {
  return renderApp({ path, user: buildAccount(), responses });
}

function renderProfile(fields) {
  return renderForMember('/members/2', {
    'GET /members/2': buildMemberProfile(fields),
    'GET /members/2/posts': buildPage(),
  });
}

function renderMeet(path, responses) {
  return renderForMember(path, {
    'GET /meet/profile': { profile: buildMeetProfile() },
    'GET /meet/cards': buildPage([buildMeetCard()]),
    ...responses,
  });
}

describe('people', () => {
  it('opens the profile of a tip’s author', async () => {
    await renderForMember('/community?segment=tips', {
      'GET /tips': buildPage([buildTip()]),
      'GET /members/2': buildMemberProfile(),
      'GET /members/2/posts': buildPage(),
    });

    await pressButton(/Deniz Aksoy/);

    expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
  });

  it.each([
    [{ friendship: 'none' }, 'Add friend', 'PUT /members/2/friendship'],
    [{ friendship: 'requested' }, 'Cancel request', 'DELETE /members/2/friendship'],
    [{ friendship: 'received' }, 'Decline', 'DELETE /members/2/friendship'],
    [{ friendship: 'accepted' }, 'Message', 'POST /conversations'],
    [{ isFollowing: true }, 'Unfollow', 'DELETE /members/2/follow'],
  ])('offers a member with %o the action %s', async (fields, label, expectedRoute) => {
    const { listRequests } = await renderProfile(fields);

    await pressButton(label);

    await waitFor(() => expect(listRequests(expectedRoute)).toHaveLength(1));
  });

  it('blocks a member after a confirmation', async () => {
    const { listRequests } = await renderProfile();

    for (const label of ['Profile options', 'Block', 'Block']) {
      await pressButton(label);
    }

    await waitFor(() => expect(listRequests('PUT /members/2/block')).toHaveLength(1));
  });

  it('unblocks from the blocked list', async () => {
    const block = {
      id: '9',
      displayName: 'Elif',
      avatar: null,
      isFromMeet: true,
      createdAt: '2026-05-01T10:00:00.000Z',
    };
    const { listRequests } = await renderForMember('/friends?segment=blocked', {
      'GET /blocks': buildPage([block]),
    });

    await pressButton('Unblock');
    await pressButton('Unblock');

    await waitFor(() => expect(listRequests('DELETE /blocks/9')).toHaveLength(1));
  });

  it('opens the followers from the stats card', async () => {
    const { listRequests } = await renderForMember('/profile', {
      'GET /members/1': buildMemberProfile(),
      'GET /me/relationships': buildPage(),
    });

    await pressButton(/61/);

    await waitFor(() =>
      expect(listRequests('GET /me/relationships')).toMatchObject([
        { params: { relation: 'followers' } },
      ]),
    );
  });

  it('finds a member by name', async () => {
    await renderForMember('/members', {
      'GET /me/suggestions': buildPage(),
      'GET /members': buildPage([buildMemberProfile()]),
    });

    await typeText('Search by name', 'deniz');

    expect(await screen.findByText('Deniz Aksoy')).toBeOnTheScreen();
  });
});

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
    await renderForMember('/gallery/40', {
      'GET /gallery/40': buildGalleryPhoto({
        userId: '1',
        status: 'rejected',
        rejectReason: 'Out of focus',
      }),
    });

    expect(await screen.findByText('Out of focus')).toBeOnTheScreen();
  });

  it('requires a photo in the form', async () => {
    await renderForMember('/gallery/new');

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

describe('Meet', () => {
  it('refuses a profile under 18', async () => {
    await renderMeet('/meet', { 'GET /meet/profile': { profile: null } });
    await pressButton('Create profile');

    await typeText('Age', '17');
    await pressButton('Save');

    expect(await screen.findByText('Meet is for ages 18 to 99.')).toBeOnTheScreen();
  });

  it.each([
    ['I agree', 1],
    ['Cancel', 0],
  ])('after %s in the consent sheet, saves %i times', async (label, expectedCount) => {
    const { listRequests } = await renderMeet('/meet/profile', {
      'GET /meet/profile': { profile: buildMeetProfile({ hasConsented: false }) },
    });

    await pressButton('Save');
    await pressButton(label);

    await waitFor(() => expect(listRequests('PUT /meet/profile')).toHaveLength(expectedCount));
  });

  it('shows no cards while the profile is hidden', async () => {
    await renderMeet('/meet', {
      'GET /meet/profile': { profile: buildMeetProfile({ visible: false }) },
    });

    expect(await screen.findByText('Your profile is hidden')).toBeOnTheScreen();
  });

  it('sends a skip', async () => {
    const { listRequests } = await renderMeet('/meet', {
      'POST /meet/swipes': { conversationId: null },
    });

    await pressButton('Skip');

    await waitFor(() =>
      expect(listRequests('POST /meet/swipes')).toMatchObject([
        { body: { profileId: '50', isLike: false } },
      ]),
    );
  });

  it('opens the match screen after a mutual like', async () => {
    await renderMeet('/meet', {
      'POST /meet/swipes': { conversationId: '60' },
      'GET /conversations/60': buildConversation({
        kind: 'match',
        peer: buildAuthor({ displayName: 'Elif' }),
      }),
    });

    await pressButton('Like');

    expect(await screen.findByText('You and Elif like each other.')).toBeOnTheScreen();
  });

  it.each([
    ['Unmatch', 'DELETE /meet/matches/60'],
    ['Block', 'PUT /meet/cards/50/block'],
  ])('offers %s on a match', async (label, expectedRoute) => {
    const match = {
      conversationId: '60',
      profile: buildMeetCard(),
      createdAt: '2026-05-01T10:00:00.000Z',
    };
    const { listRequests } = await renderMeet('/meet/matches', {
      'GET /meet/matches': buildPage([match]),
    });

    await pressButton('More options');
    await pressButton(label);
    await pressButton(label);

    await waitFor(() => expect(listRequests(expectedRoute)).toHaveLength(1));
  });
});
