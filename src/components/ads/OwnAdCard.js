import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnAdMenu } from '../../hooks/ads/useOwnAdMenu';
import { describeAdStatus, formatAdPrice } from '../../utils/adText';
import { Card, Column, IconButton, Row, StatusBadge, Text, Touchable } from '../ui';
import { AdImage } from './AdImage';

export function OwnAdCard({ ad }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useOwnAdMenu(ad);

  return (
    <Card isPadded={false}>
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('AdDetail', { adId: ad.id })}
      >
        <AdImage ad={ad} style={styles.image} />
        <Column fill gap={4} style={styles.details}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
            {ad.title}
          </Text>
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
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`${t('moreOptions')}: ${ad.title}`}
        style={styles.menu}
        onPress={openMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 112, flexDirection: 'row' },
  image: { width: '32%' },
  details: { justifyContent: 'center', padding: 12 },
  title: { paddingRight: 28 },
  menu: { position: 'absolute', top: 0, right: 0 },
});
