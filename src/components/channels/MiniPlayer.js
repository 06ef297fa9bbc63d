import { useTranslation } from 'react-i18next';
import { CHANNEL_GENRES } from '../../constants/channels';
import { useDevice } from '../../contexts/DeviceContext';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { closeRadio, pauseRadio, playRadio } from '../../services/radioService';
import { selectIsRadioOn, useRadioStore } from '../../stores/radioStore';
import { createThemedStyles } from '../../theme';
import { Column, IconButton, IconTile, Row, Text } from '../ui';

export function useIsMiniPlayerVisible() {
  return useRadioStore((state) => state.channel !== null);
}

/** The bar that controls the radio from every screen. */
export function MiniPlayer() {
  const { t } = useTranslation('channels');
  const styles = useStyles();
  const { radio } = useDevice();
  const openWebPage = useOpenWebPage();
  const { channel, status } = useRadioStore();
  const isOn = useRadioStore(selectIsRadioOn);
  const hasFailed = status === 'failed';

  function openOfficialPage() {
    openWebPage(channel.pageUrl);
    closeRadio();
  }

  if (!channel) {
    return null;
  }
  return (
    <Row gap={4} style={styles.bar}>
      <IconTile {...CHANNEL_GENRES[channel.genre]} />
      <Column fill style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {channel.name}
        </Text>
        <Text
          aria-live="polite"
          variant="caption"
          color={hasFailed ? 'danger' : 'textMuted'}
          numberOfLines={1}
        >
          {t(`statuses.${status}`)}
        </Text>
      </Column>
      {hasFailed && (
        <IconButton
          variant="tint"
          icon="open-outline"
          label={t('officialPage')}
          onPress={openOfficialPage}
        />
      )}
      <IconButton
        variant="brand"
        icon={isOn ? 'pause' : 'play'}
        label={t(isOn ? 'pause' : 'play')}
        onPress={isOn ? pauseRadio : () => playRadio(radio, channel)}
      />
      <IconButton icon="close" label={t('closePlayer')} onPress={closeRadio} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  details: { paddingLeft: 6 },
}));
