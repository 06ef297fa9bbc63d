import { useTranslation } from 'react-i18next';
import { CityButton } from '../../components/catalog/CityButton';
import { SavedCityCard } from '../../components/tools/SavedCityCard';
import { UsageBar } from '../../components/tools/UsageBar';
import { Card, Notice, Screen, ScrollContent, Text } from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import { MAX_SAVED_BYTES } from '../../services/savedCityService';
import { selectTotalByteCount, useSavedCityStore } from '../../stores/savedCityStore';
import { formatByteCount } from '../../utils/byteCount';

export function SavedCitiesScreen() {
  const { t } = useTranslation('tools');
  const area = useArea();
  const { cities, articleCount } = useSavedCityStore();
  const totalByteCount = useSavedCityStore(selectTotalByteCount);
  const visibleCities = [...new Set([area.city, ...cities.map(({ city }) => city).sort()])];

  return (
    <Screen title={t('savedCities.title')} actions={<CityButton />}>
      <ScrollContent>
        {visibleCities.map((city) => (
          <SavedCityCard
            key={city}
            city={city}
            entry={cities.find((entry) => entry.city === city)}
          />
        ))}
        {cities.length > 0 && (
          <Card>
            <Text variant="bodyStrong">
              {t('savedCities.usage', {
                used: formatByteCount(totalByteCount),
                limit: formatByteCount(MAX_SAVED_BYTES),
              })}
            </Text>
            <UsageBar ratio={totalByteCount / MAX_SAVED_BYTES} />
            <Text variant="caption" color="textMuted">
              {t('savedCities.articles', { count: articleCount })}
            </Text>
          </Card>
        )}
        <Notice icon="cloud-offline-outline" text={t('savedCities.hint')} />
      </ScrollContent>
    </Screen>
  );
}
