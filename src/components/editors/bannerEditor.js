import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../constants/limits';
import i18n from '../../locales/i18n';
import { accents } from '../../theme';
import { addDays, formatDate, getTurkeyDate } from '../../utils/dates';
import { formatNumber, joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { CityField } from '../catalog/CityField';
import { ListingField } from '../catalog/ListingField';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { FormUrlField } from '../forms/FormUrlField';
import { PhotoField } from '../media/PhotoField';
import { FormTextField, Picture, Row } from '../ui';

const limits = LIMITS.BannerInput;
const DEFAULT_DAY_COUNT = 30;

function BannerFields({ form: { control }, uploads }) {
  const { t } = useTranslation('banners', { keyPrefix: 'editor' });
  const targetType = useWatch({ control, name: 'targetType' });
  return (
    <>
      <PhotoField
        control={control}
        name="photos"
        label={t('image')}
        hint={t('imageHint')}
        rules={{ required: t('imageRequired') }}
        maxCount={1}
        uploads={uploads}
      />
      <FormTextField control={control} name="title" label={t('title')} limits={limits.title} />
      <FormChoiceField
        control={control}
        name="targetType"
        label={t('target')}
        values={['listing', 'url']}
        labelPrefix="banners:editor.targetTypes"
      />
      {targetType === 'listing' ? (
        <ListingField
          control={control}
          name="listingId"
          label={t('targetTypes.listing')}
          rules={{ required: t('listingRequired') }}
        />
      ) : (
        <FormUrlField
          control={control}
          name="url"
          label={t('url')}
          limits={{ ...limits.url, minLength: 1 }}
        />
      )}
      <CityField control={control} isOptional />
      <Row align="flex-start">
        <FormDateTimeField
          control={control}
          name="startDate"
          mode="date"
          label={t('startDate')}
          rules={{ deps: 'endDate' }}
        />
        <FormDateTimeField
          control={control}
          name="endDate"
          mode="date"
          label={t('endDate')}
          rules={{
            validate: (endDate, { startDate }) => endDate >= startDate || t('endBeforeStart'),
          }}
        />
      </Row>
    </>
  );
}

function describeBanner({ title, photo, city, startDate, endDate, viewCount, tapCount }) {
  const dates = [startDate, endDate].map((date) => formatDate(date, 'D MMM')).join(' – ');
  const counts = i18n.t('banners:counts', {
    views: formatNumber(viewCount),
    taps: formatNumber(tapCount),
  });
  return {
    title,
    leading: <Picture source={photo.thumbUrl} style={styles.thumbnail} />,
    subtitle: `${joinDetails(city && getCityName(city), dates)}\n${counts}`,
  };
}

export const bannerEditor = {
  icon: 'megaphone',
  color: accents.orange,
  Fields: BannerFields,
  describeItem: describeBanner,
  convertToForm: ({
    title = '',
    listingId = null,
    url,
    city = null,
    startDate = getTurkeyDate(),
    endDate = addDays(startDate, DEFAULT_DAY_COUNT),
  }) => ({
    title,
    listingId,
    city,
    startDate,
    endDate,
    url: url ?? '',
    targetType: url ? 'url' : 'listing',
  }),
  convertToInput: ({ targetType, listingId, url, ...fields }, photoId) => ({
    ...fields,
    ...(targetType === 'listing' ? { listingId } : { url }),
    photoId,
  }),
};

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 56, borderRadius: 12 },
});
