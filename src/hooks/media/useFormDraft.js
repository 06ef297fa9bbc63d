import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import i18n from '../../locales/i18n';
import { deleteDraft, loadDraft, saveDraft } from '../../services/drafts';
import { showErrorToast } from '../../services/toast';

function showDraftError() {
  showErrorToast(i18n.t('media:draft.failed'));
}

/** A restored draft has the `clientKey` of the form that saved it, which is not the member's input. */
function hasChangedValue({ clientKey, ...values }, defaultValues) {
  return Object.entries(values).some(([name, value]) => value !== defaultValues[name]);
}

/**
 * Restores the local draft `name` into a react-hook-form `form`, and saves each change to it.
 * `filesField` names the field that holds the form's files. `clearDraft` deletes the draft and
 * resets the form: call it after a successful submit.
 */
export function useFormDraft({ name, form, filesField, isEnabled = true }) {
  const { files } = useDevice();
  const { reset, watch } = form;
  const [defaultValues] = useState(form.formState.defaultValues);
  const [hasDraft, setHasDraft] = useState(false);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }

    function restoreValues(draft) {
      if (draft) {
        reset({ ...draft.values, [filesField]: draft.attachments }, { keepDefaultValues: true });
        setHasDraft(true);
      }
    }

    function saveValues({ [filesField]: attachments, ...values }, change) {
      // A reset also notifies the watcher, but names no field.
      if (!change.name) {
        return;
      }
      const hasInput = attachments.length > 0 || hasChangedValue(values, defaultValues);
      const operation = hasInput
        ? saveDraft(files, name, { values, attachments })
        : deleteDraft(files, name);
      operation.then(() => setHasDraft(hasInput), showDraftError);
    }

    loadDraft(files, name).then(restoreValues, showDraftError);
    return watch(saveValues).unsubscribe;
  }, [defaultValues, files, filesField, isEnabled, name, reset, watch]);

  function clearDraft() {
    reset();
    return deleteDraft(files, name).then(() => setHasDraft(false), showDraftError);
  }

  return { hasDraft, clearDraft };
}
