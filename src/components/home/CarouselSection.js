import { useTranslation } from 'react-i18next';
import { Button, Carousel, Section } from '../ui';

/** A section of CoverCards, which is left out if it has none. */
export function CarouselSection({ title, onSeeAll, children }) {
  const { t } = useTranslation();
  if (children.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={<Button variant="link" label={t('seeAll')} onPress={onSeeAll} />}
    >
      <Carousel>{children}</Carousel>
    </Section>
  );
}
