import { useTranslation } from 'react-i18next';
import { ReminderSection } from '../../components/bills/ReminderSection';
import { UtilityRow } from '../../components/bills/UtilityRow';
import { CityButton } from '../../components/catalog/CityButton';
import {
  InlineQueryView,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  SkeletonList,
} from '../../components/ui';
import { UTILITIES } from '../../constants/utilities';
import { useProviders } from '../../hooks/bills/useBills';
import { useArea } from '../../hooks/catalog/useArea';
import { invalidateResource } from '../../services/queryClient';

export function BillsScreen() {
  const { t } = useTranslation('bills');
  const query = useProviders(useArea().city);
  return (
    <Screen title={t('title')} actions={<CityButton />}>
      <ScrollContent
        onRefresh={() => Promise.all([query.refetch(), invalidateResource('billReminders')])}
      >
        <ReminderSection />
        <Section title={t('payOnSite')}>
          <InlineQueryView query={query} skeleton={<SkeletonList count={4} isPadded={false} />}>
            {(providers) => (
              <RowGroup>
                {Object.keys(UTILITIES).map((utility) => (
                  <UtilityRow
                    key={utility}
                    utility={utility}
                    providers={providers.filter((provider) => provider.utility === utility)}
                  />
                ))}
              </RowGroup>
            )}
          </InlineQueryView>
        </Section>
        <Notice icon="lock-closed-outline" text={t('privacy')} />
      </ScrollContent>
    </Screen>
  );
}
