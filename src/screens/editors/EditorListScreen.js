import { useTranslation } from 'react-i18next';
import { EDITORS } from '../../components/editors';
import {
  Card,
  EmptyState,
  FloatingButton,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  WriteButton,
} from '../../components/ui';
import { useEditorItems } from '../../hooks/editors/useEditorItems';
import { useSearchText } from '../../hooks/useSearchText';

export function EditorListScreen({ navigation, route }) {
  const { t } = useTranslation('editors');
  const { resource } = route.params;
  const { text, setText, q } = useSearchText();
  const openForm = (itemId) => navigation.navigate('EditorForm', { resource, itemId });

  return (
    <Screen
      title={t(`${resource}.title`)}
      headerContent={
        <SearchField placeholder={t('common:search')} value={text} onChangeText={setText} />
      }
    >
      <PagedList
        query={useEditorItems(resource, q)}
        gap={8}
        renderItem={(item) => (
          <Card isPadded={false}>
            <ListRow {...EDITORS[resource].describeItem(item)} onPress={() => openForm(item.id)} />
          </Card>
        )}
        empty={
          q ? (
            <EmptyState title={t('common:nothingFound')} message={t('empty')} />
          ) : (
            <EmptyState
              artwork="bookings"
              title={t('noItems.title')}
              message={t('noItems.message')}
            />
          )
        }
      />
      <FloatingButton
        as={WriteButton}
        icon="add"
        label={t(`${resource}.new`)}
        onPress={() => openForm()}
      />
    </Screen>
  );
}
