import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnAdMenu } from '../../hooks/ads/useOwnAdMenu';
import { useEnquiry } from '../../hooks/chat/useEnquiry';
import { callPhone } from '../../services/externalApps';
import { formatPhone } from '../../utils/format';
import { Button } from '../ui';

/** The seller manages the ad. Everyone else contacts the seller in the way that they chose. */
export function AdMainAction({ ad, isOwnAd }) {
  const { t } = useTranslation('ads');
  const navigation = useNavigation();
  const openOwnAdMenu = useOwnAdMenu(ad, { onDeleted: () => navigation.goBack() });
  const { openEnquiry, isDisabled } = useEnquiry({ kind: 'ad', subjectId: ad.id });

  if (isOwnAd) {
    return <Button label={t('manage')} onPress={openOwnAdMenu} />;
  }
  if (ad.contactMethod === 'phone') {
    return (
      <Button
        icon="call"
        label={t('call', { phone: formatPhone(ad.phone) })}
        onPress={() => callPhone(ad.phone)}
      />
    );
  }
  return (
    <Button icon="chatbubble" label={t('message')} disabled={isDisabled} onPress={openEnquiry} />
  );
}
