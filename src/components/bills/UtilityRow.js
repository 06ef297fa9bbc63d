import { useTranslation } from 'react-i18next';
import { UTILITIES } from '../../constants/utilities';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { showActions } from '../../modals/ActionsModal';
import { joinDetails } from '../../utils/format';
import { getHttpsHost } from '../../utils/links';
import { Icon, ListRow } from '../ui';

/** Opens the page of a utility's provider, or offers a choice if it has several. */
export function UtilityRow({ utility, providers }) {
  const { t } = useTranslation('bills');
  const openWebPage = useOpenWebPage();
  const appearance = UTILITIES[utility];
  const title = t(`utilities.${utility}`);

  function describeLink({ linkType, url }) {
    return t(`linkTypes.${linkType}`, { host: getHttpsHost(url) });
  }

  function chooseProvider() {
    const actions = providers.map((provider) => ({
      ...appearance,
      label: provider.name,
      description: `${provider.serviceArea}\n${describeLink(provider)}`,
      onPress: () => openWebPage(provider.url),
    }));
    showActions({ title, actions });
  }

  if (providers.length === 0) {
    return <ListRow {...appearance} title={title} subtitle={t('noProvider')} />;
  }
  if (providers.length > 1) {
    return (
      <ListRow
        {...appearance}
        title={title}
        subtitle={t('providerCount', { count: providers.length })}
        onPress={chooseProvider}
      />
    );
  }
  const [provider] = providers;
  return (
    <ListRow
      {...appearance}
      title={title}
      subtitle={`${joinDetails(provider.name, provider.serviceArea)}\n${describeLink(provider)}`}
      trailing={<Icon name="open-outline" size={20} color="primary" />}
      onPress={() => openWebPage(provider.url)}
    />
  );
}
