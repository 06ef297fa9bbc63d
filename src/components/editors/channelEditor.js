import { useTranslation } from 'react-i18next';
import { CHANNEL_GENRES, CHANNEL_KINDS, CHANNEL_LANGUAGES } from '../../constants/channels';
import { LIMITS } from '../../constants/limits';
import i18n from '../../locales/i18n';
import { accents } from '../../theme';
import { joinDetails } from '../../utils/format';
import { describeChannel } from '../../utils/streams';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormUrlField } from '../forms/FormUrlField';
import { FormTextField } from '../ui';

const limits = LIMITS.ChannelInput;

function ChannelFields({ form: { control } }) {
  const { t } = useTranslation('channels', { keyPrefix: 'editor' });
  return (
    <>
      <FormTextField control={control} name="name" label={t('name')} limits={limits.name} />
      <FormChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        values={CHANNEL_KINDS}
        labelPrefix="channels:kinds"
      />
      <FormUrlField control={control} name="pageUrl" label={t('pageUrl')} limits={limits.pageUrl} />
      <FormUrlField
        control={control}
        name="streamUrl"
        label={t('streamUrl')}
        hint={t('streamHint')}
        limits={limits.streamUrl}
      />
      <FormChoiceField
        control={control}
        name="language"
        label={t('language')}
        values={CHANNEL_LANGUAGES}
        labelPrefix="channels:languages"
      />
      <FormChoiceField
        control={control}
        name="genre"
        label={t('genre')}
        values={Object.keys(CHANNEL_GENRES)}
        labelPrefix="channels:genres"
      />
    </>
  );
}

export const channelEditor = {
  icon: 'tv',
  color: accents.purple,
  Fields: ChannelFields,
  describeItem: (channel) => ({
    ...CHANNEL_GENRES[channel.genre],
    title: channel.name,
    subtitle: joinDetails(i18n.t(`channels:kinds.${channel.kind}`), describeChannel(channel)),
  }),
  convertToForm: ({
    name = '',
    kind = 'tv',
    language = 'tr',
    genre = 'general',
    pageUrl = '',
    streamUrl,
  }) => ({ name, kind, language, genre, pageUrl, streamUrl: streamUrl ?? '' }),
  convertToInput: (values) => values,
};
