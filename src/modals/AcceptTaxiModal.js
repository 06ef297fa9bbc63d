import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormTextField, Sheet, WriteButton } from '../components/ui';
import { LIMITS } from '../constants/limits';
import { useChangeTaxiStatus } from '../hooks/taxi/useTaxi';
import { openModal } from '../stores/modalStore';

const ARRIVAL_MINUTES = [2, 5, 10, 15, 20, 30, 45, 60];

function AcceptTaxiModal({ taxiRequest, onClose }) {
  const { t } = useTranslation('taxi');
  const changeStatus = useChangeTaxiStatus();
  const { control, handleSubmit } = useForm({
    defaultValues: { plate: '', arrivalMinutes: taxiRequest.isScheduled ? undefined : 5 },
  });
  const { field: arrivalMinutes } = useController({ control, name: 'arrivalMinutes' });

  function submitAcceptance(input) {
    changeStatus.mutate(
      { requestId: taxiRequest.id, action: 'accept', input },
      { onSuccess: onClose },
    );
  }

  return (
    <Sheet
      title={t('accept.title')}
      footer={
        <WriteButton
          label={t('accept.submit')}
          isBusy={changeStatus.isPending}
          onPress={handleSubmit(submitAcceptance)}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="plate"
        label={t('plate')}
        limits={LIMITS.TaxiAcceptance.plate}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      {!taxiRequest.isScheduled && (
        <ChoiceField
          label={t('accept.arrival')}
          options={ARRIVAL_MINUTES.map((minutes) => ({
            value: minutes,
            label: t('accept.minutes', { minutes }),
          }))}
          value={arrivalMinutes.value}
          onChange={arrivalMinutes.onChange}
        />
      )}
    </Sheet>
  );
}

/** Asks the operator for the plate and the arrival time, and accepts `taxiRequest` with them. */
export function acceptTaxiRequest(taxiRequest) {
  return openModal(AcceptTaxiModal, { taxiRequest });
}
