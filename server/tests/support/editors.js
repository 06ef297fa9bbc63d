import { getTurkeyDate } from '../../src/utils/turkeyTime.js';
import { createPhoto } from './factories.js';
import { buildArticle, buildEvent } from './guideFactories.js';
import { createModerator } from './members.js';

const INPUT_BUILDERS = {
  articles: () => buildArticle(),
  events: () => buildEvent(),
  channels: () => ({
    name: 'Radyo Mavi',
    kind: 'radio',
    language: 'tr',
    genre: 'music',
    pageUrl: 'https://radio.example',
  }),
  providers: () => ({
    name: 'Mavi Su',
    utility: 'water',
    city: 'izmir',
    serviceArea: 'Whole province',
  }),
  banners: async (moderator) => ({
    title: 'Sail with us',
    photoId: (await createPhoto(moderator)).id,
    url: 'https://sail.example',
    startDate: getTurkeyDate(),
    endDate: getTurkeyDate(),
  }),
};

/** Creates an item of `resource` through the API, as a new moderator. */
export async function postEditorItem(resource, fields) {
  const moderator = await createModerator();
  const input = { ...(await INPUT_BUILDERS[resource](moderator)), ...fields };
  const { body } = await moderator.api.post(`/moderation/${resource}`).send(input);
  return { api: moderator.api, input, body, path: `/moderation/${resource}/${body.id}` };
}
