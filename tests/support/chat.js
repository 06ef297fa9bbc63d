import { act } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { buildConversation } from './communityFactories';
import { buildAccount } from './factories';
import { buildPage } from './mockApi';
import { renderApp } from './renderApp';

export function renderChat({ path = '/chats/60', conversation, messages = [], responses } = {}) {
  return renderApp({
    path,
    user: buildAccount(),
    responses: {
      'GET /conversations': buildPage([buildConversation(conversation)]),
      'GET /conversations/60': buildConversation(conversation),
      'GET /conversations/60/messages': buildPage(messages),
      ...responses,
    },
  });
}

export function emitSocketEvent(eventName, payload) {
  const [dispatchEvent] = io.mock.results.at(-1).value.onAny.mock.lastCall;
  return act(async () => dispatchEvent(eventName, payload));
}
