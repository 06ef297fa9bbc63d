import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollContent } from '../ui';

/** The guest state of a screen that needs an account. */
export function SignInPrompt({ artwork = 'bookings', title, message }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState artwork={artwork} title={title} message={message}>
        <Button label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      </EmptyState>
    </ScrollContent>
  );
}
