import i18n from '../locales/i18n';
import { showErrorToast } from '../services/toast';

/** Returns react-hook-form rules for text whose trimmed length must be within the limits. */
export function createLengthRules({ minLength = 0, maxLength }) {
  return {
    validate(text = '') {
      const { length } = [...text.trim()];
      if (length < minLength) {
        return length === 0
          ? i18n.t('form.required')
          : i18n.t('form.tooShort', { count: minLength });
      }
      return length <= maxLength || i18n.t('form.tooLong', { count: maxLength });
    },
  };
}

/** The `onInvalid` argument of `handleSubmit`, for a form whose invalid field can be off screen. */
export function showInvalidFormToast() {
  showErrorToast(i18n.t('form.hasErrors'));
}

/** Shows the field messages of an ApiError beside the fields of `form`. */
export function setFieldErrors(form, error) {
  for (const [name, message] of Object.entries(error.fields ?? {})) {
    form.setError(name, { message }, { shouldFocus: true });
  }
}
