import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ContactVerification,
  FOCUSED_FIELD_OFFSET,
} from '../../components/account/ContactVerification';
import { LegalConsent } from '../../components/account/LegalConsent';
import { ProfileStep } from '../../components/account/ProfileStep';
import { BackButton, Column, Picture, ScreenStatusBar } from '../../components/ui';
import { ARTWORK } from '../../constants/artwork';
import { useContactTypes, useSignIn } from '../../hooks/account/useAccount';
import { takePendingAction } from '../../hooks/useWriteGuard';
import { getMember, useSessionStore } from '../../stores/sessionStore';
import { createThemedStyles, radii } from '../../theme';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contactTypes = useContactTypes();
  const signIn = useSignIn();
  const [needsProfile, setNeedsProfile] = useState(
    useSessionStore((state) => state.user?.displayName === ''),
  );

  // A deep link can open this screen for a member, whose data a second sign-in would inherit.
  useEffect(() => {
    if (getMember()) {
      navigation.goBack();
    }
  }, [navigation]);

  // Closing the screen without signing in drops the action that opened it.
  useEffect(() => navigation.addListener('beforeRemove', takePendingAction), [navigation]);

  function finishSignIn() {
    const pendingAction = takePendingAction();
    navigation.goBack();
    pendingAction?.();
  }

  return (
    <Column fill>
      <ScreenStatusBar isOverImage />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <Picture source={ARTWORK.izmir} style={styles.artwork} />
        <View style={[styles.form, { paddingBottom: insets.bottom + 16 }]}>
          {needsProfile ? (
            <ProfileStep onSaved={finishSignIn} onCancelled={() => setNeedsProfile(false)} />
          ) : (
            <ContactVerification
              title={t('signIn.title')}
              message={t('signIn.message')}
              contactTypes={contactTypes}
              verification={signIn}
              onVerified={({ user }) => (user.displayName ? finishSignIn() : setNeedsProfile(true))}
            >
              <LegalConsent />
            </ContactVerification>
          )}
        </View>
      </KeyboardAwareScrollView>
      <BackButton
        variant="surface"
        icon="close"
        label={t('common:close')}
        style={[styles.closeButton, { top: insets.top + 6 }]}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: { aspectRatio: 1.2 },
  form: {
    gap: 16,
    marginTop: -radii.sheet,
    padding: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  closeButton: { position: 'absolute', left: 16 },
}));
