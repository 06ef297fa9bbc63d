import { APP_URL_PREFIX } from '../constants/links';
import { routes } from './routes';
import { tabs } from './TabNavigator';

function getPathsByName(screens) {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export const linking = {
  prefixes: [APP_URL_PREFIX],
  config: {
    // Puts the tabs below a linked screen, so that Back leads to Home.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPathsByName(tabs) }, ...getPathsByName(routes) },
  },
};
