import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthorRow } from '../../components/account/AuthorRow';
import { AdImage } from '../../components/ads/AdImage';
import { AdMainAction } from '../../components/ads/AdMainAction';
import { PhotoPager } from '../../components/media/PhotoPager';
import {
  BottomBar,
  Card,
  Column,
  CoverQueryView,
  CoverScreen,
  IconButton,
  Notice,
  Row,
  StatusBadge,
  Text,
} from '../../components/ui';
import { useAd } from '../../hooks/ads/useAds';
import { useReportAction } from '../../hooks/useReportAction';
import { useShareLink } from '../../hooks/useShareLink';
import { useMember } from '../../stores/sessionStore';
import { describeAd, describeAdStatus, formatAdPrice } from '../../utils/adText';
import { formatTimeAgo } from '../../utils/dates';

function AdTopActions({ ad, isOwnAd }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const { label, disabled, onPress } = useReportAction({ targetType: 'ad', targetId: ad.id });
  return (
    <>
      <IconButton
        variant="surface"
        icon="share-outline"
        label={t('share')}
        onPress={() => shareLink({ lines: [ad.title, formatAdPrice(ad)], path: `/ads/${ad.id}` })}
      />
      {!isOwnAd && (
        <IconButton
          variant="surface"
          icon="flag-outline"
          label={label}
          disabled={disabled}
          onPress={onPress}
        />
      )}
    </>
  );
}

function AdDetail({ ad, onRefresh }) {
  const { t } = useTranslation('ads');
  const isOwnAd = useMember()?.id === ad.userId;
  const cover =
    ad.photos.length > 0 ? (
      <PhotoPager photos={ad.photos.map(({ url }) => url)} />
    ) : (
      <AdImage ad={ad} iconSize={96} style={StyleSheet.absoluteFill} />
    );
  const footer = (
    <BottomBar>
      <Column fill>
        <AdMainAction ad={ad} isOwnAd={isOwnAd} />
      </Column>
    </BottomBar>
  );

  return (
    <CoverScreen
      title={ad.title}
      cover={cover}
      actions={ad.status === 'active' && <AdTopActions ad={ad} isOwnAd={isOwnAd} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <Column gap={4}>
        <Text variant="caption" color="textMuted">
          {describeAd(ad)}
        </Text>
        <Text role="heading" variant="heading">
          {ad.title}
        </Text>
        <Row wrap justify="space-between">
          <Text variant="title" color="primary">
            {formatAdPrice(ad)}
          </Text>
          {isOwnAd && <StatusBadge namespace="ads" status={ad.status} />}
        </Row>
      </Column>
      {isOwnAd && (
        <Notice
          tone={ad.status === 'rejected' ? 'danger' : 'neutral'}
          text={describeAdStatus(ad)}
        />
      )}
      {ad.description !== '' && <Text selectable>{ad.description}</Text>}
      <Card>
        <AuthorRow
          author={ad.author}
          subtitle={t('postedAt', { time: formatTimeAgo(ad.publishedAt ?? ad.submittedAt) })}
        />
      </Card>
      {!isOwnAd && <Notice icon="shield-checkmark-outline" text={t('safety')} />}
    </CoverScreen>
  );
}

export function AdDetailScreen({ route }) {
  const { t } = useTranslation('ads');
  const query = useAd(route.params.adId);
  return (
    <CoverQueryView query={query} title={t('title')}>
      {(ad) => <AdDetail ad={ad} onRefresh={query.refetch} />}
    </CoverQueryView>
  );
}
