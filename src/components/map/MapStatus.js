import { useTranslation } from 'react-i18next';
import { Card, InlineQueryView, Notice, Spinner } from '../ui';

/** Tells the user why the map has no pins. */
export function MapStatus({ query }) {
  const { t } = useTranslation();
  return (
    <InlineQueryView query={query} skeleton={<Spinner />}>
      {(markers) =>
        markers.length === 0 && (
          <Card>
            <Notice icon="search" text={t('catalog:map.empty')} />
          </Card>
        )
      }
    </InlineQueryView>
  );
}
