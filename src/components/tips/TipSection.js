import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '../ui';
import { TipCard } from './TipCard';
import { WriteTipButton } from './WriteTipButton';

/** The frame of a few tips. Without `onSeeAll`, it has no link to more. */
export function TipSection({ title, listingId, onSeeAll, children }) {
  const { t } = useTranslation();
  return (
    <Section
      title={title}
      action={onSeeAll && <Button variant="link" label={t('seeAll')} onPress={onSeeAll} />}
    >
      {children}
      <WriteTipButton variant="secondary" listingId={listingId} />
    </Section>
  );
}

export function TipCards({ tips, showsListing }) {
  const { t } = useTranslation('tips');
  if (tips.length === 0) {
    return <Text color="textMuted">{t('empty.message')}</Text>;
  }
  return tips.map((tip) => <TipCard key={tip.id} tip={tip} showsListing={showsListing} />);
}
