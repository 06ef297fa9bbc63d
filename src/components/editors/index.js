import { articleEditor } from './articleEditor';
import { bannerEditor } from './bannerEditor';
import { channelEditor } from './channelEditor';
import { eventEditor } from './eventEditor';
import { providerEditor } from './providerEditor';

/**
 * @typedef {object} Editor
 * @property {string} icon
 * @property {string} color
 * @property {Function} Fields Renders the fields from `{ form, uploads }`. An item's photo is the
 *   form's `photos` value.
 * @property {(item: object) => object} describeItem Returns the props of the item's ListRow.
 * @property {(item: object, area: object) => object} convertToForm For a new item, `item` is empty.
 * @property {(values: object, photoId: string | null) => object} convertToInput
 */

/** @type {Record<string, Editor>} Keyed by the API resource. */
export const EDITORS = {
  articles: articleEditor,
  events: eventEditor,
  channels: channelEditor,
  banners: bannerEditor,
  providers: providerEditor,
};
