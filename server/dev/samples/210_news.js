import { createArticle } from '../../src/services/articleService.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { findListingByName } from './support.js';

const NEWS = [
  {
    title: 'A new footpath opens above the Düden cliffs',
    summary: 'The path links three parks and has lighting, benches and a separate cycle lane.',
    city: 'antalya',
    artwork: 'duden-waterfalls',
    landmark: 'Aşağı Düden Şelalesi',
  },
  {
    title: 'Free Turkish classes for newcomers',
    summary: 'Evening groups for beginners start next month at neighbourhood libraries.',
    artwork: 'entertainment-courtyard',
  },
  {
    title: 'Spice sellers hold a tasting week',
    summary: 'Stalls around Eminönü offer samples and short talks each morning.',
    city: 'istanbul',
    artwork: 'shop-bazaar',
    landmark: 'Safran Baharat',
  },
  {
    title: 'Wind may ground balloons this weekend',
    summary: 'Pilots in Cappadocia advise visitors to keep a spare morning.',
    artwork: 'nevsehir',
  },
  {
    title: 'Galata Tower tries late opening',
    summary: 'The balcony stays open for night views on Fridays, with timed entry.',
    city: 'istanbul',
    artwork: 'galata-tower',
    landmark: 'Galata Kulesi',
  },
  {
    title: 'Night ferries return to the Bosphorus',
    summary: 'Boats between Kadıköy and Karaköy will run through the night at weekends.',
    city: 'istanbul',
    artwork: 'maidens-tower',
  },
];

const BODY = `This story is fictional sample data for development.

## Plan your day

- See what else is on in the [calendar](turkuaz://events).
- Read how to [pay for city transport](turkuaz://articles/transport-cards).`;

export async function createSamples(transaction) {
  for (const [index, { landmark, ...fields }] of NEWS.entries()) {
    await createArticle(transaction, {
      ...fields,
      type: 'news',
      topic: 'culture',
      language: 'en',
      body: BODY,
      linkedListingIds: landmark ? [(await findListingByName(transaction, landmark)).id] : [],
      publishedAt: addToNow((index - NEWS.length) * 14, 'hour'),
    });
  }
}
