import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelCard } from '../../components/channels/ChannelCard';
import { TvStream } from '../../components/channels/TvStream';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  IconButton,
  PagedList,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useChannel, useChannels } from '../../hooks/channels/useChannels';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { describeChannel } from '../../utils/streams';

function TvPlayer({ channel }) {
  const { t } = useTranslation('channels');
  const openWebPage = useOpenWebPage();
  const isFocused = useIsFocused();
  const query = useChannels({ kind: 'tv' });
  const [hasFailed, setHasFailed] = useState(false);
  const openOfficialPage = () => openWebPage(channel.pageUrl);

  if (hasFailed || !channel.streamUrl) {
    return (
      <ScrollContent>
        <EmptyState artwork="error" title={t('failed.title')} message={t('failed.message')}>
          <Button icon="open-outline" label={t('officialPage')} onPress={openOfficialPage} />
          {hasFailed && (
            <Button
              variant="secondary"
              label={t('common:retry')}
              onPress={() => setHasFailed(false)}
            />
          )}
        </EmptyState>
      </ScrollContent>
    );
  }

  const header = (
    <Column gap={4}>
      <Row wrap>
        <Badge tone="danger" icon="radio-button-on" label={t('statuses.playing')} />
        <Column fill>
          <Text color="textMuted">{describeChannel(channel)}</Text>
        </Column>
        <IconButton
          icon="open-outline"
          color="primary"
          label={t('officialPage')}
          onPress={openOfficialPage}
        />
      </Row>
      <Text role="heading" variant="section">
        {t('otherChannels')}
      </Text>
    </Column>
  );

  return (
    <>
      {isFocused && <TvStream channel={channel} onFailure={() => setHasFailed(true)} />}
      <PagedList
        query={{ ...query, data: query.data?.filter(({ id }) => id !== channel.id) }}
        header={header}
        gap={8}
        renderItem={(item) => <ChannelCard channel={item} />}
      />
    </>
  );
}

export function TvPlayerScreen({ route }) {
  const { t } = useTranslation('channels');
  const query = useChannel(route.params.channelId);
  return (
    <Screen title={query.data?.name ?? t('kinds.tv')}>
      <QueryView query={query} skeleton={<SkeletonList shape="photo" count={1} />}>
        {(channel) => <TvPlayer key={channel.id} channel={channel} />}
      </QueryView>
    </Screen>
  );
}
