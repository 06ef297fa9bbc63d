import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { needsFallback } from './QueryFallback';

/** QueryView for `children` that render a whole screen. `title` heads the other states. */
export function QueryScreen({ query, title, children }) {
  if (!needsFallback(query)) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
}
