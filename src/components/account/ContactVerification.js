import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '../../hooks/account/useAccount';
import { Button, Icon, SegmentedControl, TextField } from '../ui';
import { CodeStep } from './CodeStep';
import { StepHeading } from './StepHeading';

/** The scroll offset that keeps the button below the focused field above the keyboard. */
export const FOCUSED_FIELD_OFFSET = 190;

const INPUTS = {
  phone: { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
};

/**
 * Asks for a contact, sends it a code, and passes both to the mutation `verification`.
 * `children` are shown below the contact form.
 */
export function ContactVerification({
  title,
  message,
  contactTypes,
  verification,
  onVerified,
  children,
}) {
  const { t } = useTranslation('account');
  const requestCode = useRequestCode();
  const [chosenType, setChosenType] = useState(null);
  const [textByType, setTextByType] = useState({ phone: '', email: '' });
  const [sentCode, setSentCode] = useState(null);
  const contactType = chosenType ?? contactTypes[0];
  const { icon, ...inputProps } = INPUTS[contactType];
  const text = textByType[contactType];
  const canSend = text.trim() !== '' && !requestCode.isPending;

  function changeInput(type, nextText = textByType[type]) {
    setChosenType(type);
    setTextByType({ ...textByType, [type]: nextText });
    requestCode.reset();
  }

  /** A code that was sent within the last minute is still valid, so the form asks for that one. */
  function handleRequestError({ code }) {
    if (code === 'codeRecentlySent' && !sentCode) {
      requestCode.reset();
      setSentCode({ contact: text.trim(), resendAt: 0 });
    }
  }

  function submitCode(code) {
    requestCode.reset();
    verification.mutate({ [contactType]: sentCode.contact, code }, { onSuccess: onVerified });
  }

  function returnToContact() {
    requestCode.reset();
    setSentCode(null);
  }

  function sendCode() {
    verification.reset();
    requestCode.mutate(
      { [contactType]: text },
      {
        onSuccess: ({ contact, resendAfterSeconds }) =>
          setSentCode({ contact, resendAt: Date.now() + resendAfterSeconds * 1000 }),
        onError: handleRequestError,
      },
    );
  }

  if (sentCode) {
    return (
      <CodeStep
        key={sentCode.resendAt}
        {...sentCode}
        error={(verification.error ?? requestCode.error)?.message}
        isBusy={verification.isPending}
        isResending={requestCode.isPending}
        onSubmit={submitCode}
        onResend={sendCode}
        onChangeContact={returnToContact}
      />
    );
  }
  return (
    <>
      <StepHeading title={title} message={message} />
      {contactTypes.length > 1 && (
        <SegmentedControl
          options={contactTypes.map((value) => ({ value, label: t(`contact.${value}.name`) }))}
          value={contactType}
          onChange={changeInput}
        />
      )}
      <TextField
        key={contactType}
        label={t(`contact.${contactType}.label`)}
        placeholder={t(`contact.${contactType}.placeholder`)}
        hint={contactType === 'phone' ? t('contact.phone.hint') : undefined}
        leading={<Icon name={icon} size={20} color="textMuted" />}
        value={text}
        error={requestCode.error?.message}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(nextText) => changeInput(contactType, nextText)}
        onSubmitEditing={canSend ? sendCode : undefined}
        {...inputProps}
      />
      <Button
        label={t('code.send')}
        disabled={!text.trim()}
        isBusy={requestCode.isPending}
        onPress={sendCode}
      />
      {children}
    </>
  );
}
