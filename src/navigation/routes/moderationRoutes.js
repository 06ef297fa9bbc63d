import { ListingEditorScreen } from '../../screens/moderation/ListingEditorScreen';
import { ListingEditorsScreen } from '../../screens/moderation/ListingEditorsScreen';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen';

export const moderationRoutes = [
  { name: 'Moderation', path: 'moderation', component: ModerationScreen },
  { name: 'ListingEditors', path: 'moderation/listings', component: ListingEditorsScreen },
  { name: 'ListingEditor', path: 'moderation/listing', component: ListingEditorScreen },
].map((route) => ({ access: 'moderator', titleKey: 'moderation:title', ...route }));
