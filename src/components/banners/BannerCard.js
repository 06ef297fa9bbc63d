import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBannerViewCounter, useCountBannerTap } from '../../hooks/banners/useBanners';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { joinDetails } from '../../utils/format';
import { getHttpsHost } from '../../utils/links';
import { Card, Icon, ListRow, Picture } from '../ui';

export function BannerCard({ banner }) {
  const { t } = useTranslation('banners');
  const navigation = useNavigation();
  const openWebPage = useOpenWebPage();
  const viewRef = useBannerViewCounter(banner.id);
  const countTap = useCountBannerTap();
  const { listingId, url } = banner;

  function openTarget() {
    countTap.mutate(banner.id);
    if (listingId) {
      navigation.navigate('ListingDetail', { listingId });
    } else {
      openWebPage(url);
    }
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Card isPadded={false} onPress={openTarget}>
        <Picture source={banner.photo.url} style={styles.image} />
        <ListRow
          title={banner.title}
          subtitle={joinDetails(t('sponsored'), url && getHttpsHost(url))}
          trailing={
            <Icon name={url ? 'open-outline' : 'chevron-forward'} size={18} color="primary" />
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 3 },
});
