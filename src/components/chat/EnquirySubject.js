import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../theme';
import { ListRow } from '../ui';

const SUBJECT_KINDS = {
  listing: { icon: 'storefront', path: '/listings' },
  ad: { icon: 'pricetag', path: '/ads' },
};

/** Links an enquiry to the listing or ad that it is about. */
export function EnquirySubject({ conversation: { kind, subject } }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const linkTo = useLinkTo();
  const { icon, path } = SUBJECT_KINDS[kind];

  return (
    <ListRow
      icon={icon}
      title={subject.title}
      subtitle={t(`subjects.${kind}`)}
      style={styles.row}
      onPress={() => linkTo(`${path}/${subject.id}`)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
