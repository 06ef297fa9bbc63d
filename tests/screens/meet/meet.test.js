import { screen, waitFor } from '@testing-library/react-native';
import {
  buildConversation,
  buildMeetCard,
  buildMeetProfile,
} from '../../support/communityFactories';
import { buildAccount, buildAuthor } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, renderApp, typeText } from '../../support/renderApp';

function renderMeet(path, responses) {
  return renderApp({
    path,
    user: buildAccount(),
    responses: {
      'GET /meet/profile': { profile: buildMeetProfile() },
      'GET /meet/cards': buildPage([buildMeetCard()]),
      ...responses,
    },
  });
}

describe('Meet', () => {
  it('introduces itself to a guest', async () => {
    await renderApp({ path: '/meet' });

    expect(await screen.findByText('Meet people in your city')).toBeOnTheScreen();
  });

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

  it('clears the age range error when the lower age is corrected', async () => {
    await renderMeet('/meet/profile', {
      'GET /meet/profile': { profile: buildMeetProfile({ maxAge: 40 }) },
    });
    await typeText('From age', '50');
    await pressButton('Save');
    await screen.findByText(/below the lower age/);

    await typeText('From age', '20');

    expect(screen.queryByText(/below the lower age/)).not.toBeOnTheScreen();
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
