import { useTranslation } from 'react-i18next';
import { useTips } from '../../hooks/tips/useTips';
import { Button, InlineQueryView, Section, SkeletonList, Text } from '../ui';
import { TipCard } from './TipCard';
import { WriteTipButton } from './WriteTipButton';

const TIP_COUNT = 3;

/** A section with the newest tips of a listing or a city. */
export function LatestTips({ title, listingId, city, onSeeAll }) {
  const { t } = useTranslation();
  const query = useTips({ listingId, city, limit: TIP_COUNT });

  return (
    <Section
      title={title}
      action={query.hasNextPage && <Button variant="link" label={t('seeAll')} onPress={onSeeAll} />}
    >
      <InlineQueryView
        query={query}
        skeleton={<SkeletonList shape="text" count={1} isPadded={false} />}
      >
        {(tips) =>
          tips.length > 0 ? (
            tips.map((tip) => <TipCard key={tip.id} tip={tip} showsListing={!listingId} />)
          ) : (
            <Text color="textMuted">{t('tips:empty.message')}</Text>
          )
        }
      </InlineQueryView>
      <WriteTipButton variant="secondary" listingId={listingId} />
    </Section>
  );
}
