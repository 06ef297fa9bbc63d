import { screen, waitFor } from '@testing-library/react-native';
import { buildMemberProfile } from '../../support/communityFactories';
import { buildAccount, buildTip } from '../../support/factories';
import { buildPage, buildRefusal } from '../../support/mockApi';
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

  it('keeps a profile on screen when its posts fail to load', async () => {
    await renderForMember('/members/2', {
      'GET /members/2': buildMemberProfile(),
      'GET /members/2/posts': buildRefusal(429, 'Too many attempts.'),
    });

    await screen.findByText('Too many attempts.');

    expect(screen.getByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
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
