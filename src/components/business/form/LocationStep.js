import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../../constants/categories';
import { LIMITS } from '../../../constants/limits';
import { useArea } from '../../../hooks/catalog/useArea';
import { pickArea } from '../../../modals/CityPickerModal';
import { pickLocation } from '../../../modals/LocationPickerModal';
import { pickPin } from '../../../modals/PinPickerModal';
import { getDistanceMeters } from '../../../utils/geo';
import { extractStreetAddress } from '../../../utils/listingForm';
import { formatAddress } from '../../../utils/listingText';
import { MiniMap } from '../../map/MiniMap';
import { Card, Field, FormTextField, SelectField } from '../../ui';

// Reverse geocoding only estimates a district, so a small move of the pin keeps the chosen one.
const SAME_DISTRICT_METERS = 1000;

export function LocationStep({ form: { control, getValues, setValue }, hasOwner }) {
  const { t } = useTranslation('business');
  const currentArea = useArea();
  const { field, fieldState } = useController({
    control,
    name: 'location',
    rules: { required: t('form.locationRequired') },
  });
  const location = field.value;
  const { icon, color } = CATEGORIES[getValues('category')];

  function setLocation({ lat, lng }, { city, district }) {
    field.onChange({ lat, lng, city, district });
  }

  async function findAddress() {
    const result = await pickLocation({
      title: t('form.findAddress'),
      origin: location ?? currentArea,
    });
    if (result) {
      setLocation(result, result);
      setValue('address', extractStreetAddress(result), { shouldDirty: true });
    }
  }

  async function adjustPin() {
    const result = await pickPin(location);
    if (result) {
      setLocation(
        result,
        getDistanceMeters(location, result) < SAME_DISTRICT_METERS ? location : result,
      );
    }
  }

  async function chooseDistrict() {
    const area = await pickArea();
    if (area) {
      setLocation(area.city === location.city ? location : area, area);
    }
  }

  return (
    <>
      <SelectField
        label={t('form.findAddress')}
        icon="search"
        placeholder={t('location.search')}
        error={fieldState.error?.message}
        onPress={findAddress}
      />
      {location && (
        <>
          <Field label={t('fields.location')} hint={t('form.pinHint')}>
            <Card isPadded={false}>
              <MiniMap
                point={location}
                icon={icon}
                color={color}
                label={t('form.adjustPin')}
                onPress={adjustPin}
              />
            </Card>
          </Field>
          <FormTextField
            control={control}
            name="address"
            label={t('fields.address')}
            hint={t('form.addressHint')}
            limits={{ ...LIMITS.ListingInput.address, minLength: hasOwner ? 1 : 0 }}
            autoComplete="street-address"
          />
          <SelectField
            label={t('fields.district')}
            value={formatAddress(location)}
            onPress={chooseDistrict}
          />
        </>
      )}
    </>
  );
}
