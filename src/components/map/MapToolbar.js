import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CATEGORIES } from '../../constants/categories';
import { shadows } from '../../theme';
import { CityButton } from '../catalog/CityButton';
import { BackButton, ChipTabs, OfflineBanner, Row, SearchField } from '../ui';

export function MapToolbar({
  hasBackButton,
  searchText,
  onSearchTextChange,
  category,
  onCategoryChange,
  children,
}) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const categoryOptions = Object.entries(CATEGORIES).map(([value, { icon, color }]) => ({
    value,
    label: t(`catalog:categories.${value}.title`),
    icon,
    iconColor: color,
  }));

  return (
    <View style={[styles.toolbar, { top }]}>
      <OfflineBanner />
      <Row style={styles.searchRow}>
        {hasBackButton && <BackButton variant="surface" style={styles.raised} />}
        <SearchField
          placeholder={t('catalog:map.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
          trailing={!hasBackButton && <CityButton isInHeader={false} />}
          style={[styles.search, styles.raised]}
        />
      </Row>
      <ChipTabs
        options={[{ value: undefined, label: t('all') }, ...categoryOptions]}
        value={category}
        onChange={onCategoryChange}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', left: 0, right: 0 },
  searchRow: { paddingHorizontal: 16, paddingTop: 8 },
  search: { flex: 1 },
  raised: { boxShadow: shadows.floating },
});
