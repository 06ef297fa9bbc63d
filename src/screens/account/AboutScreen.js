import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  ListRow,
  Picture,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../components/ui';
import { APP_ICON } from '../../constants/artwork';
import { DATA_CREDITS } from '../../constants/links';
import { openExternalUrl } from '../../services/externalApps';
import { accents } from '../../theme';
import { joinDetails } from '../../utils/format';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        <Column align="center" gap={4}>
          <Picture source={APP_ICON} style={styles.icon} />
          <Text variant="title">{t('common:appName')}</Text>
          <Text color="textMuted" align="center">
            {t('about.version', { version: Constants.expoConfig.version })}
          </Text>
        </Column>
        <RowGroup>
          <ListRow
            icon="document-text"
            color={accents.blue}
            title={t('legal:terms.title')}
            onPress={() => navigation.navigate('Legal', { topic: 'terms' })}
          />
          <ListRow
            icon="lock-closed"
            color={accents.green}
            title={t('legal:privacy.title')}
            onPress={() => navigation.navigate('Legal', { topic: 'privacy' })}
          />
        </RowGroup>
        <Section title={t('about.credits')}>
          <RowGroup>
            {DATA_CREDITS.map(({ name, usage, licence, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={joinDetails(t(`about.usages.${usage}`), licence)}
                trailing={<Icon name="open-outline" size={18} color="primary" />}
                onPress={() => openExternalUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 84, height: 84, marginVertical: 6, borderRadius: 20 },
});
