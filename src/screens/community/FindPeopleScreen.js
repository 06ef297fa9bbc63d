import { useTranslation } from 'react-i18next';
import { MemberCard } from '../../components/people/MemberCard';
import { EmptyState, PagedList, Screen, SearchField, Section } from '../../components/ui';
import { useMemberSearch } from '../../hooks/people/usePeople';
import { useSearchText } from '../../hooks/useSearchText';

export function FindPeopleScreen() {
  const { t } = useTranslation('people');
  const { text, setText, q } = useSearchText();
  const query = useMemberSearch(q);
  const showsSuggestions = !q && query.data?.length > 0;

  return (
    <Screen
      title={t('find')}
      headerContent={
        <SearchField placeholder={t('search.placeholder')} value={text} onChangeText={setText} />
      }
    >
      <PagedList
        query={query}
        gap={8}
        header={showsSuggestions ? <Section title={t('suggestions')} /> : undefined}
        renderItem={(member) => <MemberCard key={member.id} member={member} />}
        empty={
          q ? (
            <EmptyState title={t('common:nothingFound')} message={t('search.noResults', { q })} />
          ) : (
            <EmptyState title={t('search.placeholder')} message={t('search.hint')} />
          )
        }
      />
    </Screen>
  );
}
