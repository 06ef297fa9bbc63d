import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeckSkeleton } from '../../components/meet/DeckSkeleton';
import {
  Button,
  Column,
  Icon,
  Notice,
  Picture,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Text,
} from '../../components/ui';
import { useConversation } from '../../hooks/chat/useConversations';
import { useMeetProfile } from '../../hooks/meet/useMeet';
import { createThemedStyles, radii, shadows } from '../../theme';

function MatchPhotos({ peer }) {
  const styles = useStyles();
  const { data: profile } = useMeetProfile();
  return (
    <Column align="center">
      <Row justify="center" gap={0} style={styles.photos}>
        <View style={[styles.frame, styles.leftFrame]}>
          <Picture source={profile?.photo.url} style={styles.photo} />
        </View>
        <View style={[styles.frame, styles.rightFrame]}>
          <Picture source={peer.avatar?.url} style={styles.photo} />
        </View>
      </Row>
      <View style={styles.heart}>
        <Icon name="heart" size={34} color="white" />
      </View>
    </Column>
  );
}

export function NewMatchScreen({ navigation, route }) {
  const { t } = useTranslation('meet');
  const styles = useStyles();
  const { conversationId } = route.params;

  return (
    <Screen title={t('title')}>
      <QueryView query={useConversation(conversationId)} skeleton={<DeckSkeleton />}>
        {({ peer }) => (
          <ScrollContent contentStyle={styles.content}>
            <MatchPhotos peer={peer} />
            <Column gap={4}>
              <Text role="heading" variant="hero" align="center">
                {t('match.title')}
              </Text>
              <Text color="textMuted" align="center">
                {t('match.message', { name: peer.displayName })}
              </Text>
            </Column>
            <Column gap={8}>
              <Button
                icon="chatbubble"
                label={t('match.sayHello')}
                onPress={() => navigation.replace('Chat', { conversationId })}
              />
              <Button variant="secondary" label={t('keepBrowsing')} onPress={navigation.goBack} />
            </Column>
            <Notice icon="shield-checkmark-outline" text={t('safetyTip')} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: 22 },
  photos: { alignSelf: 'stretch', paddingTop: 12 },
  frame: {
    width: '44%',
    padding: 5,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  leftFrame: { transform: [{ rotate: '-7deg' }] },
  rightFrame: { transform: [{ rotate: '7deg' }] },
  photo: { aspectRatio: 3 / 4, borderRadius: radii.sheet - 5 },
  heart: {
    marginTop: -40,
    padding: 14,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.favorite,
  },
}));
