import { buildAuthor } from './factories';

export function buildArticle(fields) {
  return {
    id: '30',
    slug: 'ordering-water',
    language: 'en',
    type: 'faqResident',
    topic: 'home',
    title: 'How do I order water?',
    summary: 'Call a neighbourhood dealer.',
    body: 'Ask for a damacana.',
    tags: [],
    readingMinutes: 1,
    city: null,
    icon: null,
    artwork: null,
    photo: null,
    linkedListingIds: [],
    linkedListings: [],
    publishedAt: '2027-01-09T00:00:00.000Z',
    updatedAt: '2027-01-09T00:00:00.000Z',
    ...fields,
  };
}

export function buildEvent(fields) {
  return {
    id: '40',
    title: 'Jazz by the water',
    kind: 'concert',
    city: 'istanbul',
    venueListingId: null,
    venueName: 'Moda pier',
    locationName: 'Moda pier',
    venue: null,
    description: 'A quartet plays two sets.',
    thumbUrl: null,
    photo: null,
    startsAt: '2099-07-10T17:00:00.000Z',
    endsAt: '2099-07-10T19:00:00.000Z',
    updatedAt: '2027-01-09T00:00:00.000Z',
    ...fields,
  };
}

export function buildChannel(fields) {
  return {
    id: '50',
    name: 'Radyo Mavi',
    kind: 'radio',
    language: 'tr',
    genre: 'music',
    streamUrl: 'https://stream.example/live.m3u8',
    pageUrl: 'https://channel.example',
    ...fields,
  };
}

export function buildReminder(fields) {
  return {
    id: '60',
    utility: 'gas',
    providerName: 'Mavi Gaz',
    subscriberNo: '20 418',
    dueDay: 12,
    ...fields,
  };
}

export function buildProvider(fields) {
  return {
    id: '1',
    city: 'istanbul',
    utility: 'gas',
    name: 'Mavi Gaz',
    serviceArea: 'Whole province',
    linkType: 'payment',
    url: 'https://pay.gas.example',
    ...fields,
  };
}

export function buildTicket(fields) {
  const text = 'We moved it.';
  const at = '2027-01-09T10:00:00.000Z';
  return {
    id: '70',
    subject: 'Wrong pin',
    author: buildAuthor(),
    status: 'answered',
    lastText: text,
    updatedAt: at,
    messages: [{ id: '1', from: 'moderator', text, screenshot: null, at }],
    ...fields,
  };
}
