import { useTranslation } from 'react-i18next';
import { MatchCard } from '../../components/meet/MatchCard';
import { Button, EmptyState, PagedList, Screen, SkeletonList } from '../../components/ui';
import { useMatches } from '../../hooks/meet/useMeet';

export function MatchesScreen({ navigation }) {
  const { t } = useTranslation('meet');
  return (
    <Screen title={t('matches.title')}>
      <PagedList
        query={useMatches()}
        skeleton={<SkeletonList shape="thumbnail" />}
        keyExtractor={(match) => match.conversationId}
        renderItem={(match) => <MatchCard match={match} />}
        empty={
          <EmptyState
            artwork="favorites"
            title={t('matches.emptyTitle')}
            message={t('matches.emptyMessage')}
          >
            <Button label={t('keepBrowsing')} onPress={() => navigation.popTo('Meet')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
