import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CityTile } from '../components/catalog/CityTile';
import {
  Card,
  Column,
  EmptyState,
  ListRow,
  PagedList,
  Row,
  SearchField,
  Section,
  Sheet,
} from '../components/ui';
import { useCities } from '../hooks/catalog/usePlaces';
import { useSearchText } from '../hooks/useSearchText';
import { openModal } from '../stores/modalStore';
import { joinDetails } from '../utils/format';
import { getCityName } from '../utils/listingText';

function PopularCities({ areas, onSelect }) {
  const { t } = useTranslation('catalog');
  return (
    <Column gap={16}>
      <Section title={t('cityPicker.popular')}>
        <Row wrap gap={10}>
          {areas.map((area) => (
            <CityTile key={area.city} area={area} onPress={() => onSelect(area)} />
          ))}
        </Row>
      </Section>
      <Section title={t('cityPicker.all')} />
    </Column>
  );
}

function CityPickerModal({ onClose }) {
  const { t, i18n } = useTranslation('catalog');
  const { text, setText, q } = useSearchText();
  const query = useCities(q);
  const areas = query.data ?? [];

  function renderArea(area) {
    const subtitle =
      area.kind !== 'city' && joinDetails(t(`areaKinds.${area.kind}`), getCityName(area.city));
    return (
      <Card isPadded={false}>
        <ListRow title={area.name} subtitle={subtitle} onPress={() => onClose(area)} />
      </Card>
    );
  }

  return (
    <Sheet isTall title={t('cityPicker.title')} onClose={onClose}>
      <SearchField
        placeholder={t('cityPicker.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <PagedList
        query={query}
        data={
          q
            ? areas
            : [...areas].sort((first, second) =>
                first.name.localeCompare(second.name, i18n.language),
              )
        }
        gap={8}
        keyExtractor={(area) => `${area.kind}:${area.name}:${area.lat}`}
        header={
          q ? null : (
            <PopularCities areas={areas.filter((area) => area.isPopular)} onSelect={onClose} />
          )
        }
        renderItem={renderArea}
        empty={<EmptyState title={t('common:nothingFound')} message={t('cityPicker.empty')} />}
      />
    </Sheet>
  );
}

/** @returns {Promise<import('../api/schema').components['schemas']['Area'] | undefined>} */
export function pickArea() {
  return openModal(CityPickerModal);
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginBottom: 4 },
});
