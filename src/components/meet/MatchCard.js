import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnmatchAction } from '../../hooks/meet/useUnmatchAction';
import { useSafetyActions } from '../../hooks/people/useSafetyActions';
import { showActions } from '../../modals/ActionsModal';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { Badge, IconButton, Row, Text, ThumbnailCard } from '../ui';

export function MatchCard({ match: { conversationId, profile, createdAt } }) {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const actions = [
    useUnmatchAction({ conversationId, name: profile.displayName }),
    ...useSafetyActions(profile, { isMeetProfile: true }),
  ];

  return (
    <ThumbnailCard
      image={profile.photo.thumbUrl}
      title={`${profile.displayName}, ${profile.age}`}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common:moreOptions')}
          onPress={() => showActions({ title: profile.displayName, actions })}
        />
      }
      onPress={() => navigation.navigate('Chat', { conversationId })}
    >
      <Text variant="caption" color="textMuted">
        {joinDetails(getCityName(profile.city), formatTimeAgo(createdAt))}
      </Text>
      <Row wrap gap={4}>
        {profile.interests.map((interest) => (
          <Badge key={interest} label={t(`interests.${interest}`)} />
        ))}
      </Row>
    </ThumbnailCard>
  );
}
