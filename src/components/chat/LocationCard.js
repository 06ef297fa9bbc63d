import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationShare } from '../../hooks/chat/useLocationShares';
import { accents } from '../../theme';
import { MiniMap } from '../map/MiniMap';
import { Card, ListRow } from '../ui';
import { LocationShareStatus } from './LocationShareStatus';

export function LocationCard({ message }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const shareKey = { conversationId: message.conversationId, shareId: message.id };
  const { query, share, remainingSeconds } = useLocationShare(shareKey);

  return (
    <Card isPadded={false} style={styles.card}>
      {share ? (
        <>
          <MiniMap
            point={share}
            icon="person"
            color={accents.teal}
            label={t('location.openMap')}
            onPress={() => navigation.navigate('LiveLocation', shareKey)}
          />
          <LocationShareStatus share={share} remainingSeconds={remainingSeconds} />
        </>
      ) : (
        <ListRow
          icon="location"
          color={accents.slate}
          title={t('location.title')}
          subtitle={query.data && t('location.ended')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 270 },
});
