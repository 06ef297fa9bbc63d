import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingRow } from '../components/catalog/ListingRow';
import { ArticleContent } from '../components/guide/ArticleContent';
import { RowGroup, Sheet } from '../components/ui';
import { openModal } from '../stores/modalStore';

function ArticlePreviewModal({ article: { title, summary, body, type, linkedListings }, onClose }) {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();

  // A link in the preview opens its screen below this sheet.
  useEffect(() => navigation.addListener('state', () => onClose()), [navigation, onClose]);

  return (
    <Sheet title={t('editor.preview')} onClose={onClose}>
      <ArticleContent overline={t(`types.${type}`)} title={title} summary={summary} body={body} />
      <RowGroup>
        {linkedListings.map((listing) => (
          <ListingRow key={listing.id} listing={listing} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function previewArticle(article) {
  return openModal(ArticlePreviewModal, { article });
}
