import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CityButton } from '../../components/catalog/CityButton';
import { ListingRow } from '../../components/catalog/ListingRow';
import {
  Card,
  Column,
  EmptyState,
  FloatingButton,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchField,
  WriteButton,
} from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import {
  useDeleteOwnerlessListing,
  useOwnerlessListings,
} from '../../hooks/moderation/useOwnerlessListings';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useSearchText } from '../../hooks/useSearchText';

function OwnerlessListingCard({ listing }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const deleteListing = useDeleteOwnerlessListing();
  const deleteLabel = t('places.delete', { name: listing.displayName });
  const { disabled, onPress } = useDeleteAction({
    title: deleteLabel,
    onDelete: () => deleteListing.mutate(listing.id),
  });

  return (
    <Card isPadded={false}>
      <Row gap={0}>
        <Column fill>
          <ListingRow
            listing={listing}
            trailing={null}
            onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
          />
        </Column>
        <IconButton
          icon="trash-outline"
          size={20}
          label={deleteLabel}
          disabled={disabled}
          onPress={onPress}
        />
      </Row>
    </Card>
  );
}

export function ListingEditorsScreen({ navigation }) {
  const { t } = useTranslation('moderation');
  const { text, setText, q } = useSearchText();
  const query = useOwnerlessListings({ q, city: useArea().city });

  return (
    <Screen
      title={t('places.title')}
      actions={<CityButton />}
      headerContent={
        <SearchField placeholder={t('places.search')} value={text} onChangeText={setText} />
      }
    >
      <PagedList
        query={query}
        gap={8}
        renderItem={(listing) => <OwnerlessListingCard listing={listing} />}
        empty={<EmptyState title={t('common:nothingFound')} message={t('places.empty')} />}
      />
      <FloatingButton
        as={WriteButton}
        icon="add"
        label={t('places.add')}
        onPress={() => navigation.navigate('ListingEditor')}
      />
    </Screen>
  );
}
