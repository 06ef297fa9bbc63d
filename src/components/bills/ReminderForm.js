import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { UTILITIES } from '../../constants/utilities';
import { useDevice } from '../../contexts/DeviceContext';
import { useProviders, useSaveReminder } from '../../hooks/bills/useBills';
import { useArea } from '../../hooks/catalog/useArea';
import { explainPermission } from '../../modals/PermissionModal';
import { invalidateResource } from '../../services/queryClient';
import { showSuccessToast } from '../../services/toast';
import { FormChoiceField } from '../forms/FormChoiceField';
import { Chip, FormScreen, FormTextField, Notice, Row } from '../ui';

const NEW_REMINDER = { utility: 'water', providerName: '', subscriberNo: '', dueDay: '' };

function ProviderSuggestions({ control, onSelect }) {
  const [utility, providerName] = useWatch({ control, name: ['utility', 'providerName'] });
  const { data: providers = [] } = useProviders(useArea().city);
  return (
    <Row wrap style={styles.suggestions}>
      {providers
        .filter((provider) => provider.utility === utility)
        .map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={name === providerName}
            onPress={() => onSelect(name)}
          />
        ))}
    </Row>
  );
}

export function ReminderForm({ reminder = NEW_REMINDER }) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  const { notifications } = useDevice();
  const saveMutation = useSaveReminder();
  const limits = LIMITS.BillReminderInput;
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { ...reminder, dueDay: String(reminder.dueDay) },
  });

  function validateDueDay(text) {
    const day = Number(text);
    const isValid =
      Number.isInteger(day) && day >= limits.dueDay.minimum && day <= limits.dueDay.maximum;
    return isValid || t('form.invalidDueDay', limits.dueDay);
  }

  async function handleSuccess() {
    navigation.goBack();
    if (await notifications.requestPermission()) {
      // The refetch schedules the notifications, now that they are allowed.
      invalidateResource('billReminders');
      showSuccessToast(t('form.saved'));
    } else {
      explainPermission({
        icon: 'notifications',
        title: t('denied.title'),
        message: t('denied.message'),
      });
    }
  }

  function submitReminder(values) {
    saveMutation.mutate({ ...values, dueDay: Number(values.dueDay) }, { onSuccess: handleSuccess });
  }

  return (
    <FormScreen
      title={t('form.title')}
      submitLabel={t('common:save')}
      isDirty={formState.isDirty}
      isBusy={saveMutation.isPending}
      onSubmit={handleSubmit(submitReminder)}
    >
      <FormChoiceField
        control={control}
        name="utility"
        label={t('form.utility')}
        values={Object.keys(UTILITIES)}
        labelPrefix="bills:utilities"
      />
      <FormTextField
        control={control}
        name="providerName"
        label={t('form.provider')}
        limits={limits.providerName}
        autoCorrect={false}
      />
      <ProviderSuggestions
        control={control}
        onSelect={(name) =>
          setValue('providerName', name, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormTextField
        control={control}
        name="subscriberNo"
        label={t('subscriberNo')}
        hint={t('form.subscriberHint')}
        limits={limits.subscriberNo}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="dueDay"
        label={t('form.dueDay')}
        hint={t('noReminders.message')}
        placeholder={`${limits.dueDay.minimum}–${limits.dueDay.maximum}`}
        rules={{ validate: validateDueDay }}
        inputMode="numeric"
      />
      <Notice icon="lock-closed-outline" text={t('form.privacy')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0, marginTop: -10 },
});
