import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AvatarField } from '../../components/account/AvatarField';
import { ContactList } from '../../components/account/ContactList';
import { ProfileFields } from '../../components/account/ProfileFields';
import { FormScreen } from '../../components/ui';
import { useUpdateAccount } from '../../hooks/account/useAccount';
import { convertToFormFile, useUploads } from '../../hooks/media/useUploads';
import { useMember } from '../../stores/sessionStore';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const uploads = useUploads();
  const updateAccount = useUpdateAccount();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      displayName: member.displayName,
      city: member.city,
      avatar: member.avatar && convertToFormFile(member.avatar),
    },
  });

  async function saveProfile({ avatar, ...changes }) {
    const mediaIds = await uploads.uploadFiles(avatar ? [avatar] : []);
    if (mediaIds) {
      updateAccount.mutate(
        { ...changes, avatarId: mediaIds[0] ?? null },
        { onSuccess: () => navigation.goBack() },
      );
    }
  }

  return (
    <FormScreen
      title={t('account:profile.edit')}
      submitLabel={t('save')}
      isDirty={formState.isDirty}
      isBusy={uploads.isUploading || updateAccount.isPending}
      onSubmit={handleSubmit(saveProfile)}
    >
      <AvatarField control={control} displayName={member.displayName} uploads={uploads} />
      <ProfileFields control={control} />
      <ContactList member={member} />
    </FormScreen>
  );
}
