import { ListingTipsScreen } from '../../screens/tips/ListingTipsScreen';
import { NewTipScreen } from '../../screens/tips/NewTipScreen';

export const tipRoutes = [
  { name: 'ListingTips', path: 'listings/:listingId/tips', component: ListingTipsScreen },
  {
    name: 'NewTip',
    path: 'tips/new',
    component: NewTipScreen,
    access: 'member',
    titleKey: 'tips:write',
  },
];
