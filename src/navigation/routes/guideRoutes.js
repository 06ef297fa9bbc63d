import { ArticleScreen } from '../../screens/guide/ArticleScreen';
import { FaqScreen } from '../../screens/guide/FaqScreen';
import { GuideScreen } from '../../screens/guide/GuideScreen';
import { GuideSearchScreen } from '../../screens/guide/GuideSearchScreen';
import { WebPageScreen } from '../../screens/guide/WebPageScreen';
import { EmergencyScreen } from '../../screens/tools/EmergencyScreen';
import { SavedCitiesScreen } from '../../screens/tools/SavedCitiesScreen';
import { StayCalculatorScreen } from '../../screens/tools/StayCalculatorScreen';

export const guideRoutes = [
  { name: 'Guide', path: 'guide', component: GuideScreen },
  { name: 'GuideSearch', path: 'guide/search', component: GuideSearchScreen },
  { name: 'Faq', path: 'faq', component: FaqScreen },
  { name: 'Article', path: 'articles/:articleId', component: ArticleScreen },
  { name: 'WebPage', path: 'web-page', component: WebPageScreen },
  { name: 'Emergency', path: 'emergency', component: EmergencyScreen },
  { name: 'SavedCities', path: 'saved-cities', component: SavedCitiesScreen },
  { name: 'StayCalculator', path: 'stay-calculator', component: StayCalculatorScreen },
];
