import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import { formatPhone } from '../../utils/format';
import { Button, Row, Text } from '../ui';
import { CODE_LENGTH, CodeField } from './CodeField';
import { StepHeading } from './StepHeading';

export function CodeStep({
  contact,
  resendAt,
  error,
  isBusy,
  isResending,
  onSubmit,
  onResend,
  onChangeContact,
}) {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const seconds = useCountdown(resendAt);

  function changeCode(nextCode) {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      onSubmit(nextCode);
    }
  }

  return (
    <>
      <StepHeading
        title={t('code.title')}
        message={t('code.message', { contact: formatPhone(contact) })}
      />
      <CodeField value={code} error={error} onChange={changeCode} />
      <Button
        label={t('code.verify')}
        disabled={code.length < CODE_LENGTH}
        isBusy={isBusy}
        onPress={() => onSubmit(code)}
      />
      <Row wrap justify="space-between">
        <Button variant="link" label={t('common:change')} onPress={onChangeContact} />
        {seconds > 0 ? (
          <Text color="textMuted">{t('code.resendIn', { seconds })}</Text>
        ) : (
          <Button variant="link" label={t('code.resend')} isBusy={isResending} onPress={onResend} />
        )}
      </Row>
    </>
  );
}
