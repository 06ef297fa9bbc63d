import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/catalog/useArea';
import { useHomeContent } from '../../hooks/home/useHomeContent';
import { BannerSlot } from '../banners/BannerSlot';
import { TipCards, TipSection } from '../tips/TipSection';
import { InlineQueryView, SkeletonList } from '../ui';
import { TodayEvents } from './TodayEvents';
import { TopSights } from './TopSights';

export function HomeSections() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const area = useArea();
  return (
    <InlineQueryView
      query={useHomeContent(area)}
      skeleton={<SkeletonList shape="photo" count={2} isPadded={false} />}
    >
      {({ events, sights, tips }) => (
        <>
          <TodayEvents city={area.city} events={events} />
          <BannerSlot />
          <TopSights listings={sights} />
          <TipSection
            title={t('latestTips')}
            onSeeAll={() => navigation.navigate('Community', { segment: 'tips' })}
          >
            <TipCards tips={tips} />
          </TipSection>
        </>
      )}
    </InlineQueryView>
  );
}
