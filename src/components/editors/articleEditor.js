import { useTranslation } from 'react-i18next';
import { ARTICLE_TOPICS, ARTICLE_TYPES } from '../../constants/guide';
import { LIMITS } from '../../constants/limits';
import i18n, { LANGUAGE_NAMES } from '../../locales/i18n';
import { previewArticle } from '../../modals/ArticlePreviewModal';
import { accents } from '../../theme';
import { getArticleIcon } from '../../utils/articleText';
import { joinDetails } from '../../utils/format';
import { CityField } from '../catalog/CityField';
import { FormChoiceField } from '../forms/FormChoiceField';
import { PhotoField } from '../media/PhotoField';
import { Button, FormTextField } from '../ui';
import { LinkedListingsField } from './LinkedListingsField';

const limits = LIMITS.ArticleInput;

function splitTags(text) {
  return text
    .split(',')
    .map((tag) => tag.trim())
    .filter(Boolean);
}

function validateTags(text) {
  const tags = splitTags(text);
  const {
    maxItems,
    items: { maxLength },
  } = limits.tags;
  const isValid = tags.length <= maxItems && tags.every((tag) => tag.length <= maxLength);
  return isValid || i18n.t('guide:editor.invalidTags', { maxItems, maxLength });
}

function validateSlug(slug) {
  const isValid =
    slug.length <= limits.slug.maxLength && new RegExp(limits.slug.pattern).test(slug);
  return slug === '' || isValid || i18n.t('guide:editor.invalidSlug');
}

function ArticleFields({ form: { control, getValues }, uploads }) {
  const { t } = useTranslation('guide', { keyPrefix: 'editor' });
  return (
    <>
      <FormChoiceField
        control={control}
        name="type"
        label={t('type')}
        values={ARTICLE_TYPES}
        labelPrefix="guide:types"
      />
      <FormChoiceField
        control={control}
        name="language"
        label={t('language')}
        values={Object.keys(LANGUAGE_NAMES)}
        labelPrefix="channels:languages"
      />
      <FormTextField control={control} name="title" label={t('title')} limits={limits.title} />
      <FormTextField
        control={control}
        name="summary"
        label={t('summary')}
        hint={t('summaryHint')}
        limits={limits.summary}
        multiline
      />
      <FormTextField
        control={control}
        name="body"
        label={t('body')}
        hint={t('bodyHint')}
        limits={limits.body}
        multiline
      />
      <Button
        variant="secondary"
        icon="eye-outline"
        label={t('preview')}
        onPress={() => previewArticle(getValues())}
      />
      <FormChoiceField
        control={control}
        name="topic"
        label={t('topic')}
        values={Object.keys(ARTICLE_TOPICS)}
        labelPrefix="guide:topics"
      />
      <CityField control={control} isOptional />
      <FormTextField
        control={control}
        name="tags"
        label={t('tags')}
        hint={t('tagsHint')}
        rules={{ validate: validateTags }}
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name="slug"
        label={t('slug')}
        hint={t('slugHint')}
        rules={{ validate: validateSlug }}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LinkedListingsField control={control} name="linkedListings" />
      <PhotoField
        control={control}
        name="photos"
        label={t('cover')}
        maxCount={1}
        uploads={uploads}
      />
    </>
  );
}

export const articleEditor = {
  icon: 'newspaper',
  color: accents.teal,
  Fields: ArticleFields,
  describeItem: (article) => ({
    ...getArticleIcon(article),
    title: article.title,
    subtitle: joinDetails(i18n.t(`guide:types.${article.type}`), LANGUAGE_NAMES[article.language]),
  }),
  convertToForm: ({
    type = 'news',
    language = 'en',
    topic = 'planning',
    title = '',
    summary = '',
    body = '',
    slug = '',
    tags = [],
    city = null,
    linkedListings = [],
  }) => ({
    type,
    language,
    topic,
    title,
    summary,
    body,
    slug,
    city,
    linkedListings,
    tags: tags.join(', '),
  }),
  convertToInput: ({ slug, tags, linkedListings, ...fields }, photoId) => ({
    ...fields,
    photoId,
    slug: slug || undefined,
    tags: splitTags(tags),
    linkedListingIds: linkedListings.map((listing) => listing.id),
  }),
};
