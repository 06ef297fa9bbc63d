import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHANNEL_GENRES } from '../../constants/channels';
import { useDevice } from '../../contexts/DeviceContext';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { closeRadio, pauseRadio, playRadio } from '../../services/radioService';
import { selectIsRadioOn, useRadioStore } from '../../stores/radioStore';
import { joinDetails } from '../../utils/format';
import { describeChannel } from '../../utils/streams';
import { Card, Icon, IconTile, ListRow } from '../ui';

/** Plays a station, opens the TV player, or opens the official page of a channel with no stream. */
export function ChannelCard({ channel }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { radio } = useDevice();
  const openWebPage = useOpenWebPage();
  const isOn = useRadioStore((state) => state.channel?.id === channel.id && selectIsRadioOn(state));
  const streamIcon = (
    <Icon name={isOn ? 'pause-circle' : 'play-circle'} size={34} color="primary" />
  );

  function openChannel() {
    if (!channel.streamUrl) {
      closeRadio();
      openWebPage(channel.pageUrl);
    } else if (channel.kind === 'tv') {
      navigation.navigate('TvPlayer', { channelId: channel.id });
    } else if (isOn) {
      pauseRadio();
    } else {
      playRadio(radio, channel);
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile {...CHANNEL_GENRES[channel.genre]} size={48} />}
        title={channel.name}
        subtitle={joinDetails(describeChannel(channel), !channel.streamUrl && t('onWebsite'))}
        accessibilityState={{ selected: isOn }}
        trailing={
          channel.streamUrl ? (
            streamIcon
          ) : (
            <View style={styles.linkIcon}>
              <Icon name="open-outline" color="primary" />
            </View>
          )
        }
        onPress={openChannel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  linkIcon: { padding: 6 },
});
