import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnAdMenu } from '../../hooks/ads/useOwnAdMenu';
import { describeAdStatus, formatAdPrice } from '../../utils/adText';
import { IconButton, Row, StatusBadge, Text, ThumbnailCard } from '../ui';
import { AdImage } from './AdImage';

export function OwnAdCard({ ad }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useOwnAdMenu(ad);

  return (
    <ThumbnailCard
      thumbnail={<AdImage ad={ad} style={StyleSheet.absoluteFill} />}
      title={ad.title}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={`${t('moreOptions')}: ${ad.title}`}
          onPress={openMenu}
        />
      }
      onPress={() => navigation.navigate('AdDetail', { adId: ad.id })}
    >
      <Row wrap>
        <Text variant="bodyStrong">{formatAdPrice(ad)}</Text>
        <StatusBadge namespace="ads" status={ad.status} />
      </Row>
      <Text
        variant="caption"
        color={ad.status === 'rejected' ? 'danger' : 'textMuted'}
        numberOfLines={3}
      >
        {describeAdStatus(ad)}
      </Text>
    </ThumbnailCard>
  );
}
