import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../../constants/categories';
import { LIMITS } from '../../../constants/limits';
import { ChoiceField, FormTextField } from '../../ui';

export function CategoryStep({ form: { control }, isCategoryLocked }) {
  const { t } = useTranslation('business');
  const { field: category, fieldState } = useController({
    control,
    name: 'category',
    rules: { required: t('form.categoryRequired') },
  });
  const { field: subcategory } = useController({ control, name: 'subcategory' });
  const categories = isCategoryLocked ? [category.value] : Object.keys(CATEGORIES);
  const subcategories = CATEGORIES[category.value]?.subcategories ?? [];

  function changeCategory(value) {
    if (value !== category.value) {
      category.onChange(value);
      subcategory.onChange('other');
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('form.nameHint')}
        limits={LIMITS.ListingInput.name}
        autoCapitalize="words"
      />
      <ChoiceField
        label={t('fields.category')}
        options={categories.map((value) => ({
          value,
          label: t(`catalog:categories.${value}.singular`),
          icon: CATEGORIES[value].icon,
        }))}
        value={category.value}
        error={fieldState.error?.message}
        onChange={changeCategory}
      />
      {subcategories.length > 1 && (
        <ChoiceField
          label={t('fields.subcategory')}
          options={subcategories.map((value) => ({
            value,
            label: t(value === 'other' ? 'form.otherType' : `catalog:subcategories.${value}`),
          }))}
          value={subcategory.value}
          onChange={subcategory.onChange}
        />
      )}
    </>
  );
}
