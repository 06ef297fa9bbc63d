import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useIsFavorite, useSetFavorite } from '../../hooks/favorites/useFavorites';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { IconButton } from '../ui';

export function FavoriteButton({ targetType, targetId, name, variant }) {
  const { t } = useTranslation();
  const { guardWrite, isOffline } = useWriteGuard();
  const target = { targetType, targetId };
  const isFavorite = useIsFavorite(target);
  const setFavorite = useSetFavorite();

  function toggleFavorite() {
    Haptics.selectionAsync();
    setFavorite.mutate({ target, isFavorite: !isFavorite });
  }

  return (
    <IconButton
      variant={variant}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'favorite' : undefined}
      label={t(isFavorite ? 'favorites:remove' : 'favorites:add', { name })}
      disabled={isOffline}
      onPress={guardWrite(toggleFavorite)}
    />
  );
}
