import { db } from '../db.js';
import { listEvents } from '../models/eventModel.js';
import { listRecommendedListings } from '../models/listingListModel.js';
import { listTips } from '../models/tipModel.js';
import { serializeEventSummary } from '../serializers/eventSerializer.js';
import { serializeListingSummary } from '../serializers/listingSerializer.js';
import { serializeTip } from '../serializers/tipSerializer.js';
import { getTurkeyDate } from '../utils/turkeyTime.js';

const CAROUSEL_LENGTH = 8;
const TIP_COUNT = 3;

export async function getHome({ query: { city, district }, user, language }, response) {
  const [sights, events, tips] = await Promise.all([
    listRecommendedListings(
      db,
      { city, district, category: 'entertainment' },
      { limit: CAROUSEL_LENGTH },
    ),
    listEvents(db, { city, date: getTurkeyDate(), limit: CAROUSEL_LENGTH }),
    listTips(db, user?.id, { city, limit: TIP_COUNT }),
  ]);
  response.json({
    sights: sights.items.map((row) => serializeListingSummary(row, language)),
    events: events.items.map((row) => serializeEventSummary(row, language)),
    tips: tips.items.map((row) => serializeTip(row, language)),
  });
}
