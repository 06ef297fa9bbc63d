import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../hooks/catalog/useArea';
import { getCityName } from '../../utils/listingText';
import { Chip, ChipRow } from '../ui';
import { TipList } from './TipList';

export function CommunityTips() {
  const { t } = useTranslation();
  const { city } = useArea();
  const [isCityOnly, setIsCityOnly] = useState(false);

  return (
    <>
      <ChipRow>
        <Chip
          label={t('catalog:search.allTurkey')}
          isSelected={!isCityOnly}
          onPress={() => setIsCityOnly(false)}
        />
        <Chip
          icon="location"
          label={getCityName(city)}
          isSelected={isCityOnly}
          onPress={() => setIsCityOnly(true)}
        />
      </ChipRow>
      <TipList city={isCityOnly ? city : undefined} />
    </>
  );
}
