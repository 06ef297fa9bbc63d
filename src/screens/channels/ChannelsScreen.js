import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelCard } from '../../components/channels/ChannelCard';
import { ChipTabs, EmptyState, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { CHANNEL_KINDS, CHANNEL_LANGUAGES } from '../../constants/channels';
import { useChannels } from '../../hooks/channels/useChannels';
import { useSegmentParam } from '../../hooks/useSegmentParam';

function ChannelCatalog({ kind }) {
  const { t } = useTranslation('channels');
  const [language, setLanguage] = useState();
  const { data: allChannels = [] } = useChannels({ kind });
  const query = useChannels({ kind, language });
  const languages = CHANNEL_LANGUAGES.filter((code) =>
    allChannels.some((channel) => channel.language === code),
  );
  const languageOptions = [
    { value: undefined, label: t('common:all') },
    ...languages.map((value) => ({ value, label: t(`languages.${value}`) })),
  ];

  return (
    <>
      <ChipTabs options={languageOptions} value={language} onChange={setLanguage} />
      <PagedList
        query={query}
        gap={8}
        renderItem={(channel) => <ChannelCard channel={channel} />}
        empty={<EmptyState title={t('common:nothingFound')} message={t('empty')} />}
      />
    </>
  );
}

export function ChannelsScreen() {
  const { t } = useTranslation('channels');
  const segments = useSegmentParam(CHANNEL_KINDS, (kind) => t(`kinds.${kind}`));
  return (
    <Screen title={t('title')} headerContent={<SegmentedControl isInHeader {...segments} />}>
      <ChannelCatalog key={segments.value} kind={segments.value} />
    </Screen>
  );
}
