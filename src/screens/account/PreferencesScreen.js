import { useTranslation } from 'react-i18next';
import { RadioRow, RowGroup, Screen, ScrollContent, Section } from '../../components/ui';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { accents } from '../../theme';

const APPEARANCES = {
  system: { icon: 'phone-portrait', color: accents.slate },
  light: { icon: 'sunny', color: accents.amber },
  dark: { icon: 'moon', color: accents.indigo },
};

export function PreferencesScreen() {
  const { t } = useTranslation('account');
  const { language, setLanguage, appearance, setAppearance } = usePreferencesStore();
  const languageNames = { system: t('preferences.deviceLanguage'), ...LANGUAGE_NAMES };

  return (
    <Screen title={t('preferences.title')}>
      <ScrollContent>
        <Section title={t('preferences.language')}>
          <RowGroup role="radiogroup">
            {Object.entries(languageNames).map(([value, name]) => (
              <RadioRow
                key={value}
                title={name}
                isSelected={value === language}
                onPress={() => setLanguage(value)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('preferences.appearance')}>
          <RowGroup role="radiogroup">
            {Object.entries(APPEARANCES).map(([value, icon]) => (
              <RadioRow
                key={value}
                {...icon}
                title={t(`preferences.appearances.${value}`)}
                isSelected={value === appearance}
                onPress={() => setAppearance(value)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
