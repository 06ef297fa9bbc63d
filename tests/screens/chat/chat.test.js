import { act, screen, waitFor } from '@testing-library/react-native';
import { emitSocketEvent, renderChat } from '../../support/chat';
import { buildMemberProfile, buildMessage } from '../../support/communityFactories';
import { buildListing } from '../../support/factories';
import { buildPage } from '../../support/mockApi';
import { pressButton, typeText } from '../../support/renderApp';

const SEND_ROUTE = 'POST /conversations/60/messages';

describe('chat', () => {
  it('opens a thread from the inbox and marks it as read', async () => {
    const { listRequests } = await renderChat({ path: '/chats', messages: [buildMessage()] });

    await pressButton(/Deniz Aksoy/);

    await waitFor(() =>
      expect(listRequests('POST /conversations/60/read')).toMatchObject([
        { body: { messageId: '70' } },
      ]),
    );
  });

  it('shows repeated and reordered events once, in order', async () => {
    await renderChat({ messages: [buildMessage({ text: 'Number 70' })] });
    await screen.findByText('Number 70');

    for (const id of ['72', '71', '72']) {
      await emitSocketEvent('message:created', buildMessage({ id, text: `Number ${id}` }));
    }

    await waitFor(() =>
      expect(screen.getAllByText(/^Number/).map(({ props }) => props.children)).toEqual([
        'Number 72',
        'Number 71',
        'Number 70',
      ]),
    );
  });

  it('loads earlier messages', async () => {
    const getPage = ({ params }) =>
      params.cursor
        ? buildPage([buildMessage({ id: '69', text: 'Earlier' })])
        : buildPage([buildMessage()], 'next');
    await renderChat({ responses: { 'GET /conversations/60/messages': getPage } });

    await pressButton('Earlier messages');

    expect(await screen.findByText('Earlier')).toBeOnTheScreen();
  });

  it('marks a message as sending until the server answers', async () => {
    let respond;
    const deferResponse = ({ body }) =>
      new Promise((resolve) => (respond = () => resolve(buildMessage({ ...body, isOwn: true }))));
    await renderChat({ responses: { [SEND_ROUTE]: deferResponse } });

    await typeText('Message', 'On my way');
    await pressButton('Send');
    await screen.findByLabelText('Sending');
    await act(async () => respond());

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('retries a failed message with the same client key', async () => {
    const { listRequests } = await renderChat();
    await typeText('Message', 'On my way');
    await pressButton('Send');

    await pressButton('Retry');

    await waitFor(() => expect(listRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = listRequests(SEND_ROUTE);
    expect(secondRequest.body).toEqual({
      kind: 'text',
      text: 'On my way',
      clientKey: expect.stringContaining(firstRequest.body.clientKey),
    });
  });

  it('opens a friend’s profile from the avatar', async () => {
    await renderChat({ responses: { 'GET /members/2': buildMemberProfile() } });

    await pressButton('View profile');

    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });

  it('replaces the composer in a closed thread', async () => {
    await renderChat({ conversation: { isClosed: true } });

    expect(await screen.findByText(/once you are friends/)).toBeOnTheScreen();
  });

  it('offers no live location in an enquiry', async () => {
    await renderChat({
      conversation: { kind: 'listing', subject: { id: '10', title: 'Lodos Meyhanesi' } },
    });
    await screen.findByText('About this place');

    expect(screen.queryByLabelText('Share my location')).not.toBeOnTheScreen();
  });

  it('sends a listing from its menu', async () => {
    const { listRequests } = await renderChat({
      path: '/listings/10',
      responses: { 'GET /listings/10': buildListing() },
    });

    for (const label of ['More options', 'Send in a chat', /Deniz Aksoy/]) {
      await pressButton(label);
    }

    await waitFor(() =>
      expect(listRequests(SEND_ROUTE)).toMatchObject([
        { body: { kind: 'listing', targetId: '10' } },
      ]),
    );
  });
});
