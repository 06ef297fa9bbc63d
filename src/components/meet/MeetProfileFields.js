import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { CityField } from '../catalog/CityField';
import { PhotoField } from '../media/PhotoField';
import { Chip, ChoiceField, Field, FormTextField, Row, Section } from '../ui';

const PROFILE_LIMITS = LIMITS.MeetProfileInput;

function AgeField({ control, name, style }) {
  const { t } = useTranslation('meet');
  const { minimum, maximum } = PROFILE_LIMITS[name];

  function validateAge(text, values) {
    if (!/^\d+$/.test(text) || Number(text) < minimum || Number(text) > maximum) {
      return t('profile.invalidAge', { minimum, maximum });
    }
    return (
      name !== 'maxAge' || Number(text) >= Number(values.minAge) || t('profile.invalidAgeRange')
    );
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`profile.${name}`)}
      rules={{ validate: validateAge, deps: name === 'minAge' ? 'maxAge' : undefined }}
      inputMode="numeric"
      style={style}
    />
  );
}

function OptionField({ control, name, values, getLabel }) {
  const { t } = useTranslation('meet');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('profile.chooseOne') },
  });
  return (
    <ChoiceField
      label={t(`profile.${name}`)}
      error={fieldState.error?.message}
      options={values.map((value) => ({ value, label: getLabel(value) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function InterestsField({ control }) {
  const { t } = useTranslation('meet');
  const { field } = useController({ control, name: 'interests' });
  const { maxItems, items } = PROFILE_LIMITS.interests;

  function renderChip(interest) {
    const isSelected = field.value.includes(interest);
    const otherInterests = field.value.filter((value) => value !== interest);
    return (
      <Chip
        key={interest}
        label={t(`interests.${interest}`)}
        isSelected={isSelected}
        disabled={otherInterests.length >= maxItems}
        onPress={() => field.onChange(isSelected ? otherInterests : [...otherInterests, interest])}
      />
    );
  }

  return (
    <Field label={t('profile.interests')} counter={`${field.value.length}/${maxItems}`}>
      <Row wrap style={styles.chips}>
        {items.enum.map(renderChip)}
      </Row>
    </Field>
  );
}

export function MeetProfileFields({ control, uploads }) {
  const { t } = useTranslation('meet');
  return (
    <>
      <PhotoField
        control={control}
        name="photos"
        label={t('profile.photo')}
        rules={{ required: t('media:photoRequired') }}
        maxCount={1}
        uploads={uploads}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        limits={PROFILE_LIMITS.displayName}
        autoComplete="given-name"
      />
      <AgeField control={control} name="age" />
      <OptionField
        control={control}
        name="gender"
        values={['woman', 'man', 'other']}
        getLabel={(value) => t(`genders.${value}`)}
      />
      <CityField control={control} />
      <InterestsField control={control} />
      <Section title={t('profile.preferences')} />
      <OptionField
        control={control}
        name="purpose"
        values={['friends', 'dating']}
        getLabel={(value) => t(`purposes.${value}.label`)}
      />
      <OptionField
        control={control}
        name="preferredGender"
        values={['any', 'woman', 'man']}
        getLabel={(value) => t(`preferredGenders.${value}`)}
      />
      <Row align="flex-start" gap={12}>
        <AgeField control={control} name="minAge" style={styles.ageLimit} />
        <AgeField control={control} name="maxAge" style={styles.ageLimit} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  ageLimit: { flex: 1 },
});
