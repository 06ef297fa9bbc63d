import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/catalog/useArea';
import { getCityName } from '../../utils/listingText';
import { ChipTabs } from '../ui';
import { TipList } from './TipList';

export function CommunityTips() {
  const { t } = useTranslation();
  const { city } = useArea();
  const [isCityOnly, setIsCityOnly] = useState(false);
  const scopes = [
    { value: false, label: t('catalog:search.allTurkey') },
    { value: true, icon: 'location', label: getCityName(city) },
  ];

  return (
    <>
      <ChipTabs options={scopes} value={isCityOnly} onChange={setIsCityOnly} />
      <TipList city={isCityOnly ? city : undefined} />
    </>
  );
}
