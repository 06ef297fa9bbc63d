import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

/** Opens the member search. Pass `as={IconButton}` in a header. */
export function FindPeopleButton({ as: ButtonComponent = Button, variant }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  return (
    <ButtonComponent
      variant={variant}
      icon="person-add-outline"
      label={t('find')}
      onPress={() => navigation.navigate('FindPeople')}
    />
  );
}
