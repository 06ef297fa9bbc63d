import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { callPhone } from '../../services/externalApps';
import { Button, WriteButton } from '../ui';

/** "Request taxi" for an operator on duty. Otherwise "Call", if its phone is known. */
export function OperatorButton({ operator, isCompact }) {
  const { t } = useTranslation('taxi');
  const navigation = useNavigation();

  if (operator.isOnDuty) {
    return (
      <WriteButton
        isCompact={isCompact}
        label={t('request')}
        onPress={() => navigation.navigate('NewTaxiRequest', { listingId: operator.id })}
      />
    );
  }
  return (
    operator.phone && (
      <Button
        isCompact={isCompact}
        variant="secondary"
        icon="call"
        label={t('catalog:actions.call')}
        onPress={() => callPhone(operator.phone)}
      />
    )
  );
}
