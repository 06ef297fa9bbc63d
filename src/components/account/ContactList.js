import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useContactTypes } from '../../hooks/account/useAccount';
import { accents } from '../../theme';
import { formatPhone } from '../../utils/format';
import { Field, ListRow, RowGroup } from '../ui';

const ICONS = {
  phone: { icon: 'call', color: accents.green },
  email: { icon: 'mail', color: accents.blue },
};

export function ContactList({ member }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <Field label={t('profile.contacts')} hint={t('profile.contactsHint')}>
      <RowGroup>
        {useContactTypes().map((contactType) => (
          <ListRow
            key={contactType}
            {...ICONS[contactType]}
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
