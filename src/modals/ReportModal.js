import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, RadioRow, RowGroup, Sheet, WriteButton } from '../components/ui';
import { LIMITS } from '../constants/limits';
import { useCreateReport } from '../hooks/reports/useReports';
import { showSuccessToast } from '../services/toast';
import { openModal } from '../stores/modalStore';

const REPORT_REASONS = ['spam', 'incorrect', 'offensive', 'harassment', 'fraud', 'other'];

function ReportModal({ target, onClose }) {
  const { t } = useTranslation('reports');
  const createReport = useCreateReport();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: null, details: '' } });
  const { field: reasonField } = useController({ control, name: 'reason' });

  function handleSuccess() {
    showSuccessToast(t('sent'));
    onClose(true);
  }

  const submitButton = (
    <WriteButton
      label={t('send')}
      disabled={!reasonField.value}
      isBusy={createReport.isPending}
      onPress={handleSubmit((values) =>
        createReport.mutate({ ...target, ...values }, { onSuccess: handleSuccess }),
      )}
    />
  );
  return (
    <Sheet title={t('title')} footer={submitButton} onClose={onClose}>
      <RowGroup role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </RowGroup>
      <FormTextField
        control={control}
        name="details"
        label={t('details')}
        hint={t('anonymous')}
        limits={LIMITS.ReportInput.details}
      />
    </Sheet>
  );
}

/** @param {{ targetType: string, targetId: string }} target */
export function reportContent(target) {
  return openModal(ReportModal, { target });
}
