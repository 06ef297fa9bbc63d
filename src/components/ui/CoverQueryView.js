import { useTranslation } from 'react-i18next';
import { Column } from './Column';
import { COVER_HEIGHT, CoverScreen } from './CoverScreen';
import { needsFallback, QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

/** QueryView for a screen whose `children` render a CoverScreen. `title` heads its failure states. */
export function CoverQueryView({ query, title, children }) {
  const { t } = useTranslation();
  if (!needsFallback(query)) {
    return children(query.data);
  }
  if (query.isError || query.isPaused) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <CoverScreen cover={<Skeleton height={COVER_HEIGHT} radius={0} />}>
      <Column accessible role="progressbar" aria-label={t('loading')} gap={14}>
        <Skeleton width="45%" />
        <Skeleton width="75%" height={28} />
        <Skeleton />
        <Skeleton width="85%" />
        <Skeleton height={180} radius={16} />
      </Column>
    </CoverScreen>
  );
}
