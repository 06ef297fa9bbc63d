import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MeetProfileFields } from '../../components/meet/MeetProfileFields';
import { Card, FormScreen, QueryScreen, SwitchRow, WriteButton } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { convertToFormFile, useUploads } from '../../hooks/media/useUploads';
import { useDeleteMeetProfile, useMeetProfile, useSaveMeetProfile } from '../../hooks/meet/useMeet';
import { confirmAction } from '../../modals/ConfirmModal';
import { useMember } from '../../stores/sessionStore';
import { setFieldErrors, showInvalidFormToast } from '../../utils/forms';

function createFormValues(member) {
  const { minimum, maximum } = LIMITS.MeetProfileInput.age;
  return {
    photos: [],
    displayName: member.displayName.split(' ')[0],
    age: '',
    gender: null,
    city: member.city,
    interests: [],
    purpose: 'friends',
    preferredGender: 'any',
    minAge: String(minimum),
    maxAge: String(maximum),
    visible: true,
    hasConsented: false,
  };
}

function convertToFormValues({ id, photo, age, minAge, maxAge, ...fields }) {
  return {
    ...fields,
    photos: [convertToFormFile(photo)],
    age: String(age),
    minAge: String(minAge),
    maxAge: String(maxAge),
  };
}

function convertToInput({ photos, age, minAge, maxAge, ...fields }) {
  return { ...fields, age: Number(age), minAge: Number(minAge), maxAge: Number(maxAge) };
}

function MeetProfileForm({ profile }) {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const member = useMember();
  const uploads = useUploads();
  const saveProfile = useSaveMeetProfile();
  const deleteProfile = useDeleteMeetProfile(() => navigation.goBack());
  const form = useForm({
    defaultValues: profile ? convertToFormValues(profile) : createFormValues(member),
  });
  const { field: visibleField } = useController({ control: form.control, name: 'visible' });

  function askForConsent() {
    return confirmAction({
      title: t('consent.title'),
      message: t('consent.message'),
      confirmLabel: t('consent.action'),
      isDestructive: false,
    });
  }

  async function submitProfile(values) {
    if (values.visible && !values.hasConsented && !(await askForConsent())) {
      return;
    }
    const mediaIds = await uploads.uploadFiles(values.photos);
    if (mediaIds) {
      saveProfile.mutate(
        { ...convertToInput(values), photoId: mediaIds[0], hasConsented: values.visible },
        {
          onSuccess: () => navigation.popTo('Meet'),
          onError: (error) => setFieldErrors(form, error),
        },
      );
    }
  }

  async function confirmDeletion() {
    if (
      await confirmAction({
        title: t('profile.deleteTitle'),
        message: t('profile.deleteMessage'),
        confirmLabel: t('common:delete'),
      })
    ) {
      deleteProfile.mutate();
    }
  }

  return (
    <FormScreen
      title={t('profile.title')}
      submitLabel={t('common:save')}
      isDirty={form.formState.isDirty}
      isBusy={uploads.isUploading || saveProfile.isPending || deleteProfile.isPending}
      onSubmit={form.handleSubmit(submitProfile, showInvalidFormToast)}
    >
      {profile && (
        <Card isPadded={false}>
          <SwitchRow
            icon="eye"
            title={t('profile.visible')}
            subtitle={t('profile.visibleHint')}
            value={visibleField.value}
            onValueChange={visibleField.onChange}
          />
        </Card>
      )}
      <MeetProfileFields control={form.control} uploads={uploads} />
      {profile && (
        <WriteButton variant="danger" label={t('profile.delete')} onPress={confirmDeletion} />
      )}
    </FormScreen>
  );
}

export function MeetProfileScreen() {
  const { t } = useTranslation('meet');
  return (
    <QueryScreen query={useMeetProfile()} title={t('profile.title')}>
      {(profile) => <MeetProfileForm profile={profile} />}
    </QueryScreen>
  );
}
