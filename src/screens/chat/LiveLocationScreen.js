import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocationShareStatus } from '../../components/chat/LocationShareStatus';
import { MapPin } from '../../components/map/MapPin';
import {
  BottomBar,
  Button,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonList,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useConversation } from '../../hooks/chat/useConversations';
import { useLocationShare } from '../../hooks/chat/useLocationShares';
import { openDirections } from '../../services/externalApps';
import { accents } from '../../theme';
import { createRegion, MAP_SPANS } from '../../utils/geo';

/** Follows the position at the zoom level that the user has chosen. */
function PositionMap({ position: { lat, lng }, label }) {
  const { MapView } = useDevice();
  const mapRef = useRef(null);
  const regionRef = useRef(null);

  useEffect(() => {
    if (regionRef.current) {
      mapRef.current.showRegion({ ...regionRef.current, lat, lng });
    }
  }, [lat, lng]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={createRegion({ lat, lng }, MAP_SPANS.neighborhood)}
      markers={[
        {
          key: 'position',
          lat,
          lng,
          label,
          element: <MapPin isSelected icon="person" color={accents.teal} />,
        },
      ]}
      style={styles.map}
      onRegionChange={(region) => {
        regionRef.current = region;
      }}
    />
  );
}

export function LiveLocationScreen({ navigation, route }) {
  const { t } = useTranslation('chat');
  const { conversationId } = route.params;
  const { data: conversation } = useConversation(conversationId);
  const { query, share, remainingSeconds } = useLocationShare(route.params);
  const title = share?.isOwn
    ? t('location.own')
    : (conversation?.peer.displayName ?? t('location.title'));

  function renderContent() {
    if (!share) {
      return (
        <ScrollContent>
          <EmptyState title={t('location.ended')} message={t('location.endedMessage')}>
            <Button
              label={t('location.backToChat')}
              onPress={() => navigation.popTo('Chat', { conversationId })}
            />
          </EmptyState>
        </ScrollContent>
      );
    }
    return (
      <>
        <PositionMap position={share} label={title} />
        <BottomBar>
          <LocationShareStatus
            share={share}
            remainingSeconds={remainingSeconds}
            style={styles.status}
          />
          {!share.isOwn && (
            <IconButton
              variant="brand"
              icon="navigate"
              label={t('catalog:actions.directions')}
              onPress={() => openDirections(share)}
            />
          )}
        </BottomBar>
      </>
    );
  }

  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<SkeletonList shape="photo" count={1} />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  status: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
});
