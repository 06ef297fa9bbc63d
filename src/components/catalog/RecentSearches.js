import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../constants/categories';
import { useRecentSearchStore } from '../../stores/recentSearchStore';
import { getListingTypeName } from '../../utils/listingText';
import { QuestionSuggestions } from '../guide/QuestionSuggestions';
import { Button, Chip, Icon, ListRow, Row, RowGroup, ScrollContent, Section } from '../ui';

const SUGGESTED_TYPES = [
  { category: 'entertainment', subcategory: 'museum' },
  { category: 'entertainment', subcategory: 'mosque' },
  { category: 'restaurant', subcategory: 'cafe' },
  { category: 'shop', subcategory: 'bazaar' },
  { category: 'pharmacy', subcategory: 'other' },
  { category: 'hospital', subcategory: 'other' },
  { category: 'hotel', subcategory: 'other' },
];

/** What the search screen shows before anything is typed. */
export function RecentSearches({ onSelect }) {
  const { t } = useTranslation('catalog');
  const { searches, clearSearches } = useRecentSearchStore();

  return (
    <ScrollContent>
      {searches.length > 0 && (
        <Section
          title={t('search.recent')}
          action={<Button variant="link" label={t('search.clearRecent')} onPress={clearSearches} />}
        >
          <RowGroup>
            {searches.map((search) => (
              <ListRow
                key={search}
                leading={<Icon name="time-outline" color="textMuted" />}
                title={search}
                trailing={null}
                onPress={() => onSelect(search)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('search.suggestions')}>
        <Row wrap style={{ rowGap: 0 }}>
          {SUGGESTED_TYPES.map((type) => {
            const label = getListingTypeName(type);
            const { icon, color } = CATEGORIES[type.category];
            return (
              <Chip
                key={label}
                label={label}
                icon={icon}
                iconColor={color}
                onPress={() => onSelect(label)}
              />
            );
          })}
        </Row>
      </Section>
      <QuestionSuggestions onSelect={onSelect} />
    </ScrollContent>
  );
}
