import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepperRow } from '../components/forms/StepperRow';
import { Button, Card, Sheet } from '../components/ui';
import { LIMITS } from '../constants/limits';
import { openModal } from '../stores/modalStore';

function GuestsModal({ kind, guests = 2, onClose }) {
  const { t } = useTranslation('bookings');
  const { control, getValues } = useForm({ defaultValues: { guests } });
  const buttons = (
    <>
      <Button label={t('common:done')} onPress={() => onClose(getValues())} />
      <Button
        variant="link"
        label={t('search.anyGuests')}
        onPress={() => onClose({ guests: undefined })}
      />
    </>
  );
  return (
    <Sheet title={t('search.guestsTitle')} footer={buttons} onClose={onClose}>
      <Card isPadded={false}>
        <StepperRow
          control={control}
          name="guests"
          title={t('guests', { context: kind })}
          subtitle={t('search.guestsHint')}
          limits={LIMITS.BookingInput.guests}
        />
      </Card>
    </Sheet>
  );
}

/** @returns {Promise<{ guests?: number } | undefined>} No `guests` means any number. */
export function pickGuests({ kind, guests }) {
  return openModal(GuestsModal, { kind, guests });
}
