import { useTranslation } from 'react-i18next';
import { EmergencyCallCard } from '../../components/tools/EmergencyCallCard';
import { NearestCare } from '../../components/tools/NearestCare';
import { Icon, ListRow, RowGroup, Screen, ScrollContent, Section } from '../../components/ui';
import {
  ASSEMBLY_AREA_URL,
  EMERGENCY_PHRASES,
  ON_DUTY_PHARMACY_URL,
  PHONE_LINES,
} from '../../constants/emergency';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { callPhone } from '../../services/externalApps';
import { accents } from '../../theme';

function PhoneLineSection({ group }) {
  const { t } = useTranslation('tools');
  return (
    <Section title={t(`emergency.groups.${group}`)}>
      <RowGroup>
        {PHONE_LINES[group].map(({ key, phone, icon, color }) => (
          <ListRow
            key={key}
            icon={icon}
            color={color}
            title={phone}
            subtitle={t(`emergency.lines.${key}`)}
            trailing={<Icon name="call" size={20} color="primary" />}
            onPress={() => callPhone(phone)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function EmergencyScreen() {
  const { t, i18n } = useTranslation('tools');
  const openWebPage = useOpenWebPage();
  const externalIcon = <Icon name="open-outline" size={20} color="primary" />;

  return (
    <Screen title={t('emergency.title')}>
      <ScrollContent>
        <EmergencyCallCard />
        <RowGroup>
          <ListRow
            icon="medkit"
            color={accents.red}
            title={t('emergency.onDutyPharmacy')}
            subtitle={t('emergency.onDutyPharmacyHint')}
            trailing={externalIcon}
            onPress={() => openWebPage(ON_DUTY_PHARMACY_URL)}
          />
          <ListRow
            icon="people"
            color={accents.green}
            title={t('emergency.assemblyArea')}
            subtitle={t('emergency.assemblyAreaHint')}
            trailing={externalIcon}
            onPress={() => openWebPage(ASSEMBLY_AREA_URL)}
          />
        </RowGroup>
        <NearestCare />
        <PhoneLineSection group="helplines" />
        <PhoneLineSection group="faults" />
        {i18n.language !== 'tr' && (
          <Section title={t('emergency.phrasesTitle')}>
            <RowGroup>
              {EMERGENCY_PHRASES.map((key) => (
                <ListRow
                  key={key}
                  title={t(`emergency.phrases.${key}`, { lng: 'tr' })}
                  subtitle={t(`emergency.phrases.${key}`)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
