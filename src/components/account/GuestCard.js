import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ARTWORK } from '../../constants/artwork';
import { Button, Card, Column, Picture, Text } from '../ui';

export function GuestCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <Picture source={ARTWORK.nevsehir} style={styles.artwork} />
      <Column gap={8} style={styles.content}>
        <Text variant="section">{t('guest.profileTitle')}</Text>
        <Text color="textMuted">{t('guest.profileMessage')}</Text>
        <Button
          label={t('signIn.action')}
          style={styles.button}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { height: 150 },
  content: { padding: 16 },
  button: { marginTop: 6 },
});
