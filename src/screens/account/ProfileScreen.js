import { useTranslation } from 'react-i18next';
import { GuestCard } from '../../components/account/GuestCard';
import { ProfileHeader } from '../../components/account/ProfileHeader';
import { ProfileMenu } from '../../components/account/ProfileMenu';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Column, Screen, ScrollContent } from '../../components/ui';
import { useMember } from '../../stores/sessionStore';

export function ProfileScreen() {
  const { t } = useTranslation();
  const member = useMember();

  if (!member) {
    return (
      <Screen isTab title={t('tabs.profile')}>
        <ScrollContent>
          <GuestCard />
          <ProfileMenu />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Column fill>
      <ProfileHeader member={member} />
      <ScrollContent>
        <ProfileMenu />
        <SignOutButton />
      </ScrollContent>
    </Column>
  );
}
