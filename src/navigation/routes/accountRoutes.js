import { AboutScreen } from '../../screens/account/AboutScreen';
import { AccountDataScreen } from '../../screens/account/AccountDataScreen';
import { AddContactScreen } from '../../screens/account/AddContactScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { LegalScreen } from '../../screens/account/LegalScreen';
import { PreferencesScreen } from '../../screens/account/PreferencesScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

export const accountRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    component: SignInScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'Preferences', path: 'preferences', component: PreferencesScreen },
  { name: 'About', path: 'about', component: AboutScreen },
  { name: 'Legal', path: 'legal/:topic(terms|privacy)', component: LegalScreen },
  {
    name: 'EditProfile',
    path: 'profile/edit',
    component: EditProfileScreen,
    access: 'member',
    titleKey: 'account:profile.edit',
  },
  {
    name: 'AddContact',
    path: 'profile/contacts/:contactType(phone|email)',
    component: AddContactScreen,
    access: 'member',
    titleKey: 'account:profile.contacts',
  },
  {
    name: 'Notifications',
    path: 'notifications',
    component: NotificationsScreen,
    access: 'member',
    titleKey: 'notifications:title',
  },
  {
    name: 'NotificationSettings',
    path: 'notifications/settings',
    component: NotificationSettingsScreen,
    access: 'member',
    titleKey: 'notifications:settings.title',
  },
  {
    name: 'AccountData',
    path: 'profile/data',
    component: AccountDataScreen,
    access: 'member',
    titleKey: 'accountData:title',
  },
];
