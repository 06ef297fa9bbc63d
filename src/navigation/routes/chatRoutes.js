import { ChatScreen } from '../../screens/chat/ChatScreen';
import { InboxScreen } from '../../screens/chat/InboxScreen';
import { LiveLocationScreen } from '../../screens/chat/LiveLocationScreen';

export const chatRoutes = [
  { name: 'Inbox', path: 'chats', component: InboxScreen },
  { name: 'Chat', path: 'chats/:conversationId', component: ChatScreen },
  {
    name: 'LiveLocation',
    path: 'chats/:conversationId/locations/:shareId',
    component: LiveLocationScreen,
  },
].map((route) => ({ ...route, access: 'member', titleKey: 'chat:title' }));
