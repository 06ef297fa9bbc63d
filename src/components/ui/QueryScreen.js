import { QueryView, Screen } from '../ui';
import { needsFallback } from '../ui/QueryFallback';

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
