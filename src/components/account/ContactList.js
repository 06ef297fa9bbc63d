import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CONTACT_ICONS } from '../../constants/contacts';
import { useContactTypes } from '../../hooks/account/useAccount';
import { formatPhone } from '../../utils/format';
import { Field, ListRow, RowGroup } from '../ui';

export function ContactList({ member }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <Field label={t('profile.contacts')} hint={t('profile.contactsHint')}>
      <RowGroup>
        {useContactTypes().map((contactType) => (
          <ListRow
            key={contactType}
            {...CONTACT_ICONS[contactType]}
            title={
              member[contactType]
                ? formatPhone(member[contactType])
                : t(`contact.${contactType}.add`)
            }
            subtitle={member[contactType] && t('profile.verified')}
            onPress={() => navigation.navigate('AddContact', { contactType })}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
