import { NewTaxiRequestScreen } from '../../screens/taxi/NewTaxiRequestScreen';
import { TaxiRequestScreen } from '../../screens/taxi/TaxiRequestScreen';
import { TaxiScreen } from '../../screens/taxi/TaxiScreen';

const MEMBERS_ONLY = { access: 'member', titleKey: 'taxi:title' };

export const taxiRoutes = [
  { name: 'Taxi', path: 'taxi', component: TaxiScreen },
  {
    name: 'NewTaxiRequest',
    path: 'listings/:listingId/taxi',
    component: NewTaxiRequestScreen,
    ...MEMBERS_ONLY,
  },
  { name: 'TaxiRequest', path: 'taxi/:requestId', component: TaxiRequestScreen, ...MEMBERS_ONLY },
];
