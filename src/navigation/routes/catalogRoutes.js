import { CATEGORIES } from '../../constants/categories';
import { ListingDetailScreen } from '../../screens/catalog/ListingDetailScreen';
import { ListingListScreen } from '../../screens/catalog/ListingListScreen';
import { MapScreen } from '../../screens/catalog/MapScreen';
import { SearchScreen } from '../../screens/catalog/SearchScreen';
import { ShowToDriverScreen } from '../../screens/catalog/ShowToDriverScreen';

export const catalogRoutes = [
  { name: 'Search', path: 'search', component: SearchScreen },
  {
    name: 'ListingList',
    path: `places/:category(${Object.keys(CATEGORIES).join('|')})`,
    component: ListingListScreen,
  },
  { name: 'ListingDetail', path: 'listings/:listingId', component: ListingDetailScreen },
  { name: 'ShowToDriver', path: 'listings/:listingId/driver', component: ShowToDriverScreen },
  { name: 'ListingMap', path: 'listing-map', component: MapScreen },
];
