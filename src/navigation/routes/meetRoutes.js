import { MatchesScreen } from '../../screens/meet/MatchesScreen';
import { MeetProfileScreen } from '../../screens/meet/MeetProfileScreen';
import { MeetScreen } from '../../screens/meet/MeetScreen';
import { NewMatchScreen } from '../../screens/meet/NewMatchScreen';

const memberRoutes = [
  { name: 'MeetProfile', path: 'meet/profile', component: MeetProfileScreen },
  { name: 'Matches', path: 'meet/matches', component: MatchesScreen },
  {
    name: 'NewMatch',
    path: 'meet/matches/:conversationId',
    component: NewMatchScreen,
    options: { animation: 'fade' },
  },
];

export const meetRoutes = [
  // On iOS, a back gesture across the whole screen would compete with swiping a card.
  {
    name: 'Meet',
    path: 'meet',
    component: MeetScreen,
    options: { fullScreenGestureEnabled: false },
  },
  ...memberRoutes.map((route) => ({ ...route, access: 'member', titleKey: 'meet:title' })),
];
