import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { getCityArtwork } from '../../utils/artwork';
import { getTurkeyTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { Avatar, Badge, Card, Column, Picture, Text } from '../ui';
import { MemberActions } from './MemberActions';
import { MemberStats } from './MemberStats';

export function MemberProfileCard({ profile, isOwnProfile }) {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const memberSince = t('account:profile.memberSince', {
    year: getTurkeyTime(profile.createdAt).year(),
  });

  return (
    <Card isPadded={false}>
      <Picture source={getCityArtwork(profile.city)} style={styles.cover} />
      <Column align="center" gap={4} style={styles.identity}>
        <View style={styles.avatarRing}>
          <Avatar name={profile.displayName} url={profile.avatar?.thumbUrl} size={80} />
        </View>
        <Text variant="heading" align="center">
          {profile.displayName}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {joinDetails(getCityName(profile.city), memberSince)}
        </Text>
        {profile.friendship !== 'none' && (
          <Badge icon="people" label={t(`friendship.${profile.friendship}`)} />
        )}
      </Column>
      <MemberStats profile={profile} />
      {!isOwnProfile && (
        <View style={styles.actions}>
          <MemberActions member={profile} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { height: 120 },
  identity: { marginTop: -44, paddingHorizontal: 14 },
  avatarRing: { padding: 4, borderRadius: radii.pill, backgroundColor: colors.surface },
  actions: { paddingHorizontal: 14, paddingBottom: 14 },
}));
