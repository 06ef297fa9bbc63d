import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { getTurkeyTime } from '../../utils/dates';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { OwnStatsCard, STATS_CARD_OVERLAP } from '../people/OwnStatsCard';
import { Avatar, Column, HeaderGradient, IconButton, OfflineBanner, Row, Text } from '../ui';

export function ProfileHeader({ member }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const navigation = useNavigation();
  const memberSince = t('profile.memberSince', { year: getTurkeyTime(member.createdAt).year() });

  return (
    <>
      <HeaderGradient>
        <OfflineBanner />
        <Row gap={14} style={styles.header}>
          <View style={styles.avatarRing}>
            <Avatar name={member.displayName} url={member.avatar?.thumbUrl} size={68} />
          </View>
          <Column fill>
            <Text role="heading" variant="heading" color="onHeader" numberOfLines={2}>
              {member.displayName}
            </Text>
            <Text variant="caption" color="onHeader">
              {joinDetails(getCityName(member.city), memberSince)}
            </Text>
          </Column>
          <IconButton
            variant="surface"
            icon="pencil"
            size={20}
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
      </HeaderGradient>
      <OwnStatsCard member={member} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { padding: 16, paddingBottom: 16 + STATS_CARD_OVERLAP },
  avatarRing: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.white },
}));
