import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EDITORS } from '../../components/editors';
import { FormScreen, IconButton, QueryScreen } from '../../components/ui';
import { useArea } from '../../hooks/catalog/useArea';
import {
  useDeleteEditorItem,
  useEditorItem,
  useSaveEditorItem,
} from '../../hooks/editors/useEditorItems';
import { convertToFormFile, useUploads } from '../../hooks/media/useUploads';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { showSuccessToast } from '../../services/toast';
import { setFieldErrors, showInvalidFormToast } from '../../utils/forms';

function EditorForm({ resource, itemId, item = {} }) {
  const { t } = useTranslation('editors');
  const navigation = useNavigation();
  const { Fields, convertToForm, convertToInput } = EDITORS[resource];
  const area = useArea();
  const uploads = useUploads();
  const saveMutation = useSaveEditorItem(resource, itemId);
  const deleteMutation = useDeleteEditorItem(resource);
  const form = useForm({
    defaultValues: {
      ...convertToForm(item, area),
      photos: item.photo ? [convertToFormFile(item.photo)] : [],
    },
  });

  function closeForm(messageKey) {
    showSuccessToast(t(messageKey));
    navigation.goBack();
  }

  const { label, disabled, onPress } = useDeleteAction({
    title: t('deleteTitle', { name: item.title ?? item.name }),
    onDelete: () => deleteMutation.mutate(itemId, { onSuccess: () => closeForm('deleted') }),
  });

  async function submitItem({ photos, ...values }) {
    const photoIds = await uploads.uploadFiles(photos);
    if (photoIds) {
      saveMutation.mutate(convertToInput(values, photoIds[0] ?? null), {
        onSuccess: () => closeForm('saved'),
        onError: (error) => setFieldErrors(form, error),
      });
    }
  }

  return (
    <FormScreen
      title={t(itemId ? 'common:edit' : `${resource}.new`)}
      actions={
        itemId && (
          <IconButton
            variant="header"
            icon="trash-outline"
            label={label}
            disabled={disabled}
            onPress={onPress}
          />
        )
      }
      submitLabel={t(itemId ? 'common:save' : 'publish')}
      isDirty={form.formState.isDirty}
      isBusy={uploads.isUploading || saveMutation.isPending || deleteMutation.isPending}
      onSubmit={form.handleSubmit(submitItem, showInvalidFormToast)}
    >
      <Fields form={form} uploads={uploads} />
    </FormScreen>
  );
}

function ExistingItemForm({ resource, itemId }) {
  const { t } = useTranslation();

  return (
    <QueryScreen query={useEditorItem(resource, itemId)} title={t('edit')}>
      {(item) => <EditorForm resource={resource} itemId={itemId} item={item} />}
    </QueryScreen>
  );
}

export function EditorFormScreen({ route }) {
  const { resource, itemId } = route.params;

  return itemId ? (
    <ExistingItemForm resource={resource} itemId={itemId} />
  ) : (
    <EditorForm resource={resource} />
  );
}
