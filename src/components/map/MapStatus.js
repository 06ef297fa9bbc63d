import { useTranslation } from 'react-i18next';
import { Card, InlineQueryView, Notice, Spinner } from '../ui';

/** Tells the user why the map has no pins, or not all of them. */
export function MapStatus({ query }) {
  const { t } = useTranslation('catalog');

  return (
    <InlineQueryView query={query} skeleton={<Spinner />}>
      {({ items, isPartial }) =>
        (items.length === 0 || isPartial) && (
          <Card>
            <Notice icon="search" text={t(isPartial ? 'map.partial' : 'map.empty')} />
          </Card>
        )
      }
    </InlineQueryView>
  );
}
