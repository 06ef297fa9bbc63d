/** Topics in display order. Rows store the index, so reordering them needs a migration. */
export const ARTICLE_TOPICS = [
  'planning',
  'sights',
  'entry',
  'residence',
  'home',
  'utilities',
  'documents',
  'work',
  'transport',
  'money',
  'culture',
  'health',
  'safety',
  'app',
];

export const TYPES_BY_AUDIENCE = {
  tourist: ['guide', 'faqTourist'],
  resident: ['faqResident'],
  relocation: ['relocation'],
};

/** The language that is shown where a translation is missing. */
export const FALLBACK_LANGUAGE = 'en';
