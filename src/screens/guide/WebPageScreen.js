import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  IconButton,
  Screen,
  ScrollContent,
  Spinner,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { openExternalUrl } from '../../services/externalApps';
import { getHttpsHost } from '../../utils/links';

function WebPage({ initialUrl }) {
  const { t } = useTranslation('tools');
  const { WebView } = useDevice();
  const paddingBottom = useBottomInset();
  const [url, setUrl] = useState(initialUrl);
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  function changeUrl(nextUrl) {
    if (getHttpsHost(nextUrl)) {
      setUrl(nextUrl);
    }
  }

  function reloadPage() {
    setUrl(initialUrl);
    setHasFailed(false);
    setIsLoading(true);
  }

  const actions = (
    <>
      {isLoading && !hasFailed && <Spinner color="onHeader" />}
      <IconButton
        variant="header"
        icon="open-outline"
        label={t('browser.openExternally')}
        onPress={() => openExternalUrl(url)}
      />
    </>
  );

  return (
    <Screen
      title={getHttpsHost(url)}
      leading={<Icon name="lock-closed" size={16} color="onHeader" />}
      actions={actions}
    >
      {hasFailed ? (
        <ScrollContent>
          <EmptyState
            artwork="error"
            title={t('browser.failedTitle')}
            message={t('browser.failedMessage')}
          >
            <Button label={t('common:retry')} onPress={reloadPage} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <Column fill style={{ paddingBottom }}>
          <WebView
            url={initialUrl}
            onUrlChange={changeUrl}
            onLoadEnd={() => setIsLoading(false)}
            onError={() => setHasFailed(true)}
          />
        </Column>
      )}
    </Screen>
  );
}

/** The in-app browser, which `useOpenWebPage` opens. */
export function WebPageScreen({ route }) {
  const { t } = useTranslation();
  const url = route.params?.page?.url;
  if (!getHttpsHost(url)) {
    return (
      <Screen title={t('appName')}>
        <EmptyState title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')} />
      </Screen>
    );
  }
  return <WebPage key={url} initialUrl={url} />;
}
