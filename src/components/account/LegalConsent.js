import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '../ui';

export function LegalConsent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <Text variant="caption" color="textMuted" align="center">
        {t('account:signIn.consent')}
      </Text>
      <Row wrap justify="center" gap={0} style={{ columnGap: 20 }}>
        {['terms', 'privacy'].map((topic) => (
          <Button
            key={topic}
            variant="link"
            label={t(`legal:${topic}.title`)}
            onPress={() => navigation.navigate('Legal', { topic })}
          />
        ))}
      </Row>
    </Column>
  );
}
