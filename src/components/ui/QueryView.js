import { needsFallback, QueryFallback } from './QueryFallback';
import { SkeletonList } from './SkeletonList';

/** Calls `children` with the query's data, or shows its loading, offline or error state. */
export function QueryView({ query, skeleton = <SkeletonList />, children }) {
  return needsFallback(query) ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
