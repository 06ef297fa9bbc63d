import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { FavoriteListingList } from '../../components/favorites/FavoriteListingList';
import { Screen } from '../../components/ui';
import { useMember } from '../../stores/sessionStore';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Screen isTab title={t('tabs.favorites')}>
      {member ? (
        <FavoriteListingList />
      ) : (
        <SignInPrompt
          artwork="favorites"
          title={t('favorites:guest.title')}
          message={t('favorites:guest.message')}
        />
      )}
    </Screen>
  );
}
