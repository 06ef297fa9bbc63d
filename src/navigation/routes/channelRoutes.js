import { ChannelsScreen } from '../../screens/channels/ChannelsScreen';
import { TvPlayerScreen } from '../../screens/channels/TvPlayerScreen';

export const channelRoutes = [
  { name: 'Channels', path: 'channels', component: ChannelsScreen },
  { name: 'TvPlayer', path: 'channels/:channelId', component: TvPlayerScreen },
];
