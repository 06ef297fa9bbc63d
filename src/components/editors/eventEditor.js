import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVENT_KINDS } from '../../constants/events';
import { LIMITS } from '../../constants/limits';
import i18n from '../../locales/i18n';
import { accents } from '../../theme';
import { createTurkeyInstant, formatTime, getTurkeyDate } from '../../utils/dates';
import { formatEventPeriod } from '../../utils/eventText';
import { joinDetails } from '../../utils/format';
import { getCityName } from '../../utils/listingText';
import { CityField } from '../catalog/CityField';
import { ListingField } from '../catalog/ListingField';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { PhotoField } from '../media/PhotoField';
import { FormTextField, Notice, Row } from '../ui';

const limits = LIMITS.EventInput;

function getPeriod({ startDate, startTime, endDate, endTime }) {
  return {
    startsAt: createTurkeyInstant(startDate, startTime),
    endsAt: createTurkeyInstant(endDate, endTime),
  };
}

function validateEnd(_endDate, values) {
  const { startsAt, endsAt } = getPeriod(values.period);
  return endsAt > startsAt || i18n.t('events:editor.endBeforeStart');
}

function EventFields({ form: { control, getValues, setValue }, uploads }) {
  const { t } = useTranslation('events', { keyPrefix: 'editor' });
  const venueListingId = useWatch({ control, name: 'venueListingId' });
  const periodProps = { control, rules: { deps: 'period.endDate' } };

  function moveEndDate({ target: { value: startDate } }) {
    if (startDate > getValues('period.endDate')) {
      setValue('period.endDate', startDate);
    }
  }

  return (
    <>
      <FormTextField control={control} name="title" label={t('title')} limits={limits.title} />
      <FormChoiceField
        control={control}
        name="kind"
        label={t('kind')}
        values={Object.keys(EVENT_KINDS)}
        labelPrefix="events:kinds"
      />
      <Row align="flex-start">
        <FormDateTimeField
          control={control}
          rules={{ ...periodProps.rules, onChange: moveEndDate }}
          name="period.startDate"
          mode="date"
          label={t('startDate')}
        />
        <FormDateTimeField
          {...periodProps}
          name="period.startTime"
          mode="time"
          label={t('startTime')}
        />
      </Row>
      <Row align="flex-start">
        <FormDateTimeField
          control={control}
          name="period.endDate"
          mode="date"
          label={t('endDate')}
          rules={{ validate: validateEnd }}
        />
        <FormDateTimeField
          {...periodProps}
          name="period.endTime"
          mode="time"
          label={t('endTime')}
        />
      </Row>
      <CityField control={control} />
      <ListingField control={control} name="venueListingId" label={t('venue')} />
      {!venueListingId && (
        <FormTextField
          control={control}
          name="locationName"
          label={t('locationName')}
          limits={limits.locationName}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('description')}
        limits={limits.description}
        multiline
      />
      <PhotoField
        control={control}
        name="photos"
        label={t('photo')}
        maxCount={1}
        uploads={uploads}
      />
      <Notice icon="notifications-outline" text={t('notice')} />
    </>
  );
}

export const eventEditor = {
  icon: 'calendar',
  color: accents.indigo,
  Fields: EventFields,
  describeItem: (event) => ({
    icon: EVENT_KINDS[event.kind].icon,
    color: EVENT_KINDS[event.kind].color,
    title: event.title,
    subtitle: joinDetails(getCityName(event.city), formatEventPeriod(event)),
  }),
  convertToForm: (
    {
      title = '',
      kind = 'concert',
      city,
      venueListingId = null,
      locationName = '',
      description = '',
      startsAt = createTurkeyInstant(getTurkeyDate(), '19:00'),
      endsAt = createTurkeyInstant(getTurkeyDate(), '21:00'),
    },
    area,
  ) => ({
    title,
    kind,
    venueListingId,
    locationName,
    description,
    city: city ?? area.city,
    period: {
      startDate: getTurkeyDate(startsAt),
      startTime: formatTime(startsAt),
      endDate: getTurkeyDate(endsAt),
      endTime: formatTime(endsAt),
    },
  }),
  convertToInput: ({ period, ...fields }, photoId) => ({
    ...fields,
    ...getPeriod(period),
    photoId,
  }),
};
