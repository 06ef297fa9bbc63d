import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteTip } from '../../hooks/tips/useTips';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useReportAction } from '../../hooks/useReportAction';
import { showActions } from '../../modals/ActionsModal';
import { useMember } from '../../stores/sessionStore';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { AuthorRow } from '../account/AuthorRow';
import { Badge, Card, Chip, Column, Row, Text } from '../ui';
import { Stars } from './Stars';

export function TipCard({ tip, showsListing = true }) {
  const { t } = useTranslation('tips');
  const navigation = useNavigation();
  const isOwnTip = useMember()?.id === tip.userId;
  const deleteTip = useDeleteTip();
  const deleteAction = useDeleteAction({
    title: t('deleteTitle'),
    onDelete: () => deleteTip.mutate(tip.id),
  });
  const reportAction = useReportAction({ targetType: 'tip', targetId: tip.id });

  return (
    <Card style={{ gap: 8 }}>
      <AuthorRow
        author={tip.author}
        subtitle={joinDetails(tip.city && getCityName(tip.city), formatTimeAgo(tip.createdAt))}
        onOpenMenu={() =>
          showActions({ title: t('tip'), actions: [isOwnTip ? deleteAction : reportAction] })
        }
      />
      <Column gap={4}>
        <Row>
          {tip.rating && <Stars value={tip.rating} />}
          {tip.isFromBooking && (
            <Badge tone="success" icon="checkmark-circle" label={t('fromBooking')} />
          )}
        </Row>
        <Text>{tip.text}</Text>
      </Column>
      {showsListing && tip.listingId && (
        <Row>
          <Chip
            icon="location"
            label={tip.listingName}
            onPress={() => navigation.navigate('ListingDetail', { listingId: tip.listingId })}
          />
        </Row>
      )}
    </Card>
  );
}
