import { useTranslation } from 'react-i18next';
import {
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
  WriteButton,
} from '../../components/ui';
import { useDeleteAccount, useExportAccount } from '../../hooks/account/useAccount';
import { confirmAction } from '../../modals/ConfirmModal';
import { showSuccessToast } from '../../services/toast';
import { accents } from '../../theme';

const DELETION_EFFECTS = {
  content: { icon: 'trash', color: accents.red },
  bookings: { icon: 'calendar', color: accents.blue },
  listings: { icon: 'storefront', color: accents.teal },
};

export function AccountDataScreen({ navigation }) {
  const { t } = useTranslation('accountData');
  const accountExport = useExportAccount();
  const deletion = useDeleteAccount({
    onDeleted() {
      navigation.popToTop();
      showSuccessToast(t('deletion.done'));
    },
  });

  async function confirmDeletion() {
    if (
      await confirmAction({
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage'),
        confirmLabel: t('deletion.confirm'),
      })
    ) {
      deletion.mutate();
    }
  }

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <Section title={t('export.title')}>
          <Card>
            <Text color="textMuted">{t('export.message')}</Text>
            <WriteButton
              variant="secondary"
              icon="download-outline"
              label={t('export.action')}
              isBusy={accountExport.isPending}
              onPress={accountExport.mutate}
            />
          </Card>
        </Section>
        <Section title={t('deletion.title')}>
          <RowGroup>
            {Object.entries(DELETION_EFFECTS).map(([name, icon]) => (
              <ListRow
                key={name}
                {...icon}
                title={t(`deletion.${name}.title`)}
                subtitle={t(`deletion.${name}.message`)}
              />
            ))}
          </RowGroup>
          <WriteButton
            variant="danger"
            label={t('deletion.action')}
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
