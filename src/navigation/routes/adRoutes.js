import { AdDetailScreen } from '../../screens/ads/AdDetailScreen';
import { AdsScreen } from '../../screens/ads/AdsScreen';
import { EditAdScreen } from '../../screens/ads/EditAdScreen';
import { MyAdsScreen } from '../../screens/ads/MyAdsScreen';
import { NewAdScreen } from '../../screens/ads/NewAdScreen';

export const adRoutes = [
  { name: 'Ads', path: 'ads', component: AdsScreen },
  { name: 'NewAd', path: 'ads/new', component: NewAdScreen, access: 'member', titleKey: 'ads:new' },
  { name: 'AdDetail', path: 'ads/:adId', component: AdDetailScreen },
  {
    name: 'EditAd',
    path: 'ads/:adId/edit',
    component: EditAdScreen,
    access: 'member',
    titleKey: 'ads:edit',
  },
  {
    name: 'MyAds',
    path: 'my-ads',
    component: MyAdsScreen,
    access: 'member',
    titleKey: 'ads:myAds',
  },
];
