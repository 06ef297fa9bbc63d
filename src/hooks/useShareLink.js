import { APP_URL_PREFIX } from '../constants/links';
import { useDevice } from '../contexts/DeviceContext';

/** Returns a function that opens the share sheet with `lines` and a deep link to `path`. */
export function useShareLink() {
  const { shareText } = useDevice();
  return ({ lines, path }) => shareText([...lines, `${APP_URL_PREFIX}${path.slice(1)}`].join('\n'));
}
