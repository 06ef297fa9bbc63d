import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUploads } from '../../../hooks/media/useUploads';
import { hideToast } from '../../../services/toast';
import { setFieldErrors, showInvalidFormToast } from '../../../utils/forms';
import { convertToListingInput, createListingFormValues } from '../../../utils/listingForm';
import { Carousel, Chip, FormScreen, Text } from '../../ui';
import { CategoryStep } from './CategoryStep';
import { ContactStep } from './ContactStep';
import { DescriptionStep, TRANSLATION_FIELDS } from './DescriptionStep';
import { HoursStep } from './HoursStep';
import { LocationStep } from './LocationStep';
import { PreviewStep } from './PreviewStep';
import { StepProgress } from './StepProgress';

/** `fieldNames` are the ListingInput properties whose server errors a step shows. */
const STEPS = [
  { key: 'category', Component: CategoryStep, fieldNames: ['name', 'category', 'subcategory'] },
  { key: 'location', Component: LocationStep, fieldNames: ['address'] },
  { key: 'contact', Component: ContactStep, fieldNames: ['phone', 'website', 'permitNumber'] },
  { key: 'hours', Component: HoursStep, fieldNames: ['hours'] },
  {
    key: 'description',
    Component: DescriptionStep,
    fieldNames: ['description', ...TRANSLATION_FIELDS],
  },
  { key: 'preview', Component: PreviewStep, fieldNames: [] },
];

/**
 * A new listing goes through the steps in order. An edit (`listingId` and `details`) can open any
 * step and save from it, as can the correction of a field that the server refused.
 * `saveListing` is a mutation that takes `{ listingId, input }`.
 */
export function ListingForm({
  title,
  submitLabel,
  listingId,
  details,
  hasOwner = false,
  isCategoryLocked = false,
  saveListing,
  onSaved,
}) {
  const { t } = useTranslation('business');
  const form = useForm({ defaultValues: createListingFormValues(details) });
  const uploads = useUploads();
  const scrollRef = useRef(null);
  const [stepIndex, setStepIndex] = useState(0);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const step = STEPS[stepIndex];
  const isBusy = uploads.isUploading || saveListing.isPending;
  const canSave = Boolean(listingId) || isCorrecting || stepIndex === STEPS.length - 1;
  const hasPreviousStep = !listingId && stepIndex > 0;

  usePreventRemove(hasPreviousStep && !isBusy, () => {
    setStepIndex(stepIndex - 1);
    setIsCorrecting(false);
  });

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  function showRefusal(error) {
    const invalidIndex = STEPS.findIndex(({ fieldNames }) =>
      fieldNames.some((name) => name in error.fields),
    );
    if (invalidIndex >= 0) {
      setStepIndex(invalidIndex);
      setIsCorrecting(true);
      setFieldErrors(form, error);
    }
  }

  async function submitListing(values) {
    const photoIds = await uploads.uploadFiles(values.photos);
    if (photoIds) {
      saveListing.mutate(
        { listingId, input: { ...convertToListingInput(values), photoIds } },
        { onSuccess: onSaved, onError: showRefusal },
      );
    }
  }

  /** `handleSubmit` validates only the mounted fields, which are those of the current step. */
  function createStepOpener(index) {
    return form.handleSubmit(() => {
      hideToast();
      setStepIndex(index);
    }, showInvalidFormToast);
  }

  const stepChips = (
    <Carousel>
      {STEPS.map(({ key }, index) => (
        <Chip
          key={key}
          label={t(`steps.${key}.label`)}
          isSelected={index === stepIndex}
          onPress={createStepOpener(index)}
        />
      ))}
    </Carousel>
  );
  return (
    <FormScreen
      title={title}
      headerContent={
        listingId ? stepChips : <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
      }
      scrollRef={scrollRef}
      submitLabel={canSave ? submitLabel : t('common:continue')}
      isDirty={form.formState.isDirty && !hasPreviousStep}
      isBusy={isBusy}
      isSubmitDisabled={Boolean(listingId) && !form.formState.isDirty}
      onSubmit={
        canSave
          ? form.handleSubmit(submitListing, showInvalidFormToast)
          : createStepOpener(stepIndex + 1)
      }
    >
      <Text role="heading" variant="heading">
        {t(`steps.${step.key}.title`)}
      </Text>
      <step.Component
        form={form}
        uploads={uploads}
        hasOwner={hasOwner}
        isCategoryLocked={isCategoryLocked}
      />
    </FormScreen>
  );
}
