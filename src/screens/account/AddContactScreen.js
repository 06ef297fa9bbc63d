import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  ContactVerification,
  FOCUSED_FIELD_OFFSET,
} from '../../components/account/ContactVerification';
import { Screen } from '../../components/ui';
import { useAddContact } from '../../hooks/account/useAccount';
import { showSuccessToast } from '../../services/toast';
import { useMember } from '../../stores/sessionStore';
import { formatPhone } from '../../utils/format';

export function AddContactScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const { contactType } = route.params;
  const currentContact = useMember()[contactType];

  function handleVerified() {
    showSuccessToast(t('contact.saved'));
    navigation.goBack();
  }

  return (
    <Screen title={t('profile.contacts')}>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ContactVerification
          title={t(`contact.${contactType}.label`)}
          message={
            currentContact
              ? t('contact.replaceMessage', { contact: formatPhone(currentContact) })
              : t('contact.message')
          }
          contactTypes={[contactType]}
          verification={useAddContact()}
          onVerified={handleVerified}
        />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 16 },
});
