import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { FavoriteEventList } from '../../components/favorites/FavoriteEventList';
import { FavoriteListingList } from '../../components/favorites/FavoriteListingList';
import { Screen, SegmentedControl } from '../../components/ui';
import { useFavoriteEvents, useFavoriteListings } from '../../hooks/favorites/useFavorites';
import { useSegmentParam } from '../../hooks/useSegmentParam';
import { useMember } from '../../stores/sessionStore';
import { joinDetails } from '../../utils/format';

function MemberFavorites() {
  const { t } = useTranslation('favorites');
  const queries = { places: useFavoriteListings(), events: useFavoriteEvents() };
  const segments = useSegmentParam(Object.keys(queries), (segment) => {
    const count = queries[segment].data?.filter((favorite) => favorite.hasUpdate).length;
    return joinDetails(t(`segments.${segment}`), count && t('updateCount', { count }));
  });

  return (
    <Screen
      isTab
      title={t('common:tabs.favorites')}
      headerContent={<SegmentedControl isInHeader {...segments} />}
    >
      {segments.value === 'places' ? (
        <FavoriteListingList query={queries.places} />
      ) : (
        <FavoriteEventList query={queries.events} />
      )}
    </Screen>
  );
}

export function FavoritesScreen() {
  const { t } = useTranslation('favorites');
  if (useMember()) {
    return <MemberFavorites />;
  }
  return (
    <Screen isTab title={t('common:tabs.favorites')}>
      <SignInPrompt artwork="favorites" title={t('guest.title')} message={t('guest.message')} />
    </Screen>
  );
}
