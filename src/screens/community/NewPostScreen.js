import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from '../../components/catalog/CityField';
import { PostMediaField } from '../../components/feed/PostMediaField';
import { DraftNotice } from '../../components/media/DraftNotice';
import { ChoiceField, FormScreen, FormTextField } from '../../components/ui';
import { LIMITS } from '../../constants/limits';
import { useArea } from '../../hooks/catalog/useArea';
import { useCreatePost } from '../../hooks/feed/usePosts';
import { useFormDraft } from '../../hooks/media/useFormDraft';
import { useUploads } from '../../hooks/media/useUploads';
import { useClientKey } from '../../hooks/useClientKey';
import { showSuccessToast } from '../../services/toast';

const AUDIENCE_ICONS = { friends: 'people', everyone: 'earth' };

export function NewPostScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const { city } = useArea();
  const uploads = useUploads();
  // The draft stores the key, so a retry after a restart cannot publish the post twice.
  const clientKey = useClientKey();
  const form = useForm({
    defaultValues: { text: '', media: [], audience: 'friends', city, clientKey },
  });
  const { control } = form;
  const draft = useFormDraft({ name: 'post', form, filesField: 'media' });
  const { field: audienceField } = useController({ control, name: 'audience' });
  const [text, media] = useWatch({ control, name: ['text', 'media'] });

  // The upload continues if the member leaves the screen, so this can run after it has closed.
  const createPost = useCreatePost(() => {
    draft.clearDraft();
    showSuccessToast(t('published'));
  });

  async function submitPost({ media: files, ...post }) {
    const mediaIds = await uploads.uploadFiles(files);
    if (mediaIds) {
      createPost.mutate(
        { ...post, mediaIds, city: post.city ?? undefined },
        {
          onSuccess: () =>
            navigation.popTo('Tabs', { screen: 'Community', params: { segment: 'feed' } }),
        },
      );
    }
  }

  return (
    <FormScreen
      title={t('newPost')}
      submitLabel={t('publish')}
      isBusy={uploads.isUploading || createPost.isPending}
      isSubmitDisabled={text.trim() === '' && media.length === 0}
      onSubmit={form.handleSubmit(submitPost)}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('placeholder')}
        limits={LIMITS.PostInput.text}
        multiline
      />
      <PostMediaField control={control} name="media" uploads={uploads} />
      <ChoiceField
        label={t('audience')}
        hint={t(`audiences.${audienceField.value}.hint`)}
        options={Object.entries(AUDIENCE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`audiences.${value}.label`),
        }))}
        value={audienceField.value}
        onChange={audienceField.onChange}
      />
      <CityField control={control} isOptional />
      <DraftNotice draft={draft} />
    </FormScreen>
  );
}
