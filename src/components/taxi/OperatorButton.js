import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { callPhone } from '../../services/externalApps';
import { Button, WriteButton } from '../ui';

/** "Request taxi" for an operator on duty. Off duty or offline, "Call" if its phone is known. */
export function OperatorButton({ operator, isCompact }) {
  const { t } = useTranslation('taxi');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  if (operator.isOnDuty && !(isOffline && operator.phone)) {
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
