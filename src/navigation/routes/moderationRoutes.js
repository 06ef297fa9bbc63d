import { ModerationScreen } from '../../screens/moderation/ModerationScreen';

export const moderationRoutes = [
  {
    name: 'Moderation',
    path: 'moderation',
    component: ModerationScreen,
    access: 'moderator',
    titleKey: 'moderation:title',
  },
];
