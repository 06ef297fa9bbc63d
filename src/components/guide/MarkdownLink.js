import { StackActions, useLinkTo, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { callPhone } from '../../services/externalApps';
import { showErrorToast } from '../../services/toast';
import { createThemedStyles, fonts } from '../../theme';
import { parseLink } from '../../utils/links';
import { Text } from '../ui';

/** A link that `parseLink` refuses is shown as plain text. */
export function MarkdownLink({ href, style, children }) {
  const styles = useStyles();
  const openWebPage = useOpenWebPage();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { t } = useTranslation();
  const link = parseLink(href);

  function openAppPath(path) {
    try {
      linkTo(path);
    } catch {
      showErrorToast(t('errors.notFoundTitle'));
    }
  }

  if (!link) {
    return <Text style={style}>{children}</Text>;
  }
  const openTarget = {
    web: openWebPage,
    phone: callPhone,
    app: openAppPath,
    // A new screen is pushed, so that Back returns to the article that holds the link.
    article: (articleId) => navigation.dispatch(StackActions.push('Article', { articleId })),
  }[link.type];
  return (
    <Text role="link" style={[style, styles.link]} onPress={() => openTarget(link.target)}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { fontFamily: fonts.bold, color: colors.primary, textDecorationLine: 'underline' },
}));
