import { AddBusinessScreen } from '../../screens/business/AddBusinessScreen';
import { ClaimListingScreen } from '../../screens/business/ClaimListingScreen';
import { EditBusinessScreen } from '../../screens/business/EditBusinessScreen';
import { MyListingScreen } from '../../screens/business/MyListingScreen';
import { MyListingsScreen } from '../../screens/business/MyListingsScreen';
import { OfferCalendarScreen } from '../../screens/business/OfferCalendarScreen';
import { OfferEditorScreen } from '../../screens/business/OfferEditorScreen';

export const businessRoutes = [
  {
    name: 'AddBusiness',
    path: 'add-business',
    component: AddBusinessScreen,
    titleKey: 'business:add',
  },
  {
    name: 'ClaimListing',
    path: 'listings/:listingId/claim',
    component: ClaimListingScreen,
    titleKey: 'business:claim.title',
  },
  { name: 'MyListings', path: 'my-listings', component: MyListingsScreen },
  { name: 'MyListing', path: 'my-listings/:listingId', component: MyListingScreen },
  { name: 'EditBusiness', path: 'my-listings/:listingId/edit', component: EditBusinessScreen },
  { name: 'OfferEditor', path: 'my-listings/:listingId/offer', component: OfferEditorScreen },
  {
    name: 'OfferCalendar',
    path: 'my-listings/:listingId/offers/:offerId/calendar',
    component: OfferCalendarScreen,
  },
].map((route) => ({ access: 'member', titleKey: 'business:myListings', ...route }));
