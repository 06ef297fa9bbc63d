import { hash } from 'node:crypto';
import { compact, max, min, round, uniq } from 'lodash-es';
import {
  cleanText,
  MAX_NAME_LENGTH,
  parseFirstPhoneNumber,
  parseFirstWebsite,
  parseStreetAddress,
  readOptionalValue,
} from './fieldValues.js';
import { classifyOsmTags } from './osmCategories.js';
import { parseOsmHours } from './osmHours.js';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors (ODbL)';
const OBJECT_TYPES = { n: 'node', w: 'way', r: 'relation' };
const MAX_ALTERNATIVE_NAME_COUNT = 5;
const MAX_HOUSE_NUMBER_LENGTH = 20;
const PLACE_KINDS = new Map(
  Object.entries({
    suburb: 'quarter',
    quarter: 'quarter',
    neighbourhood: 'quarter',
    village: 'town',
    town: 'town',
  }),
);

function readName(value) {
  const name = cleanText(value);
  return name?.length <= MAX_NAME_LENGTH ? name : null;
}

function listPositions(coordinates) {
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(listPositions) : [coordinates];
}

/** Returns the middle vertex of an open line, and the centre of the bounds of any other geometry. */
function getCenter({ type, coordinates }) {
  const positions = listPositions(coordinates);
  const isOpenLine =
    type.endsWith('LineString') && String(positions[0]) !== String(positions.at(-1));
  const centralPositions = isOpenLine ? [positions[Math.floor(positions.length / 2)]] : positions;
  const [lng, lat] = [0, 1].map((axis) => {
    const values = centralPositions.map((position) => position[axis]);
    return round((min(values) + max(values)) / 2, 6);
  });
  return { lat, lng };
}

/** Returns an id such as "way/12" from the notations of Overpass ("way/12") and osmium ("w12", "a24"). */
function parseObjectId(id) {
  const [, letter, digits] = String(id).match(/^([nwra])[a-z]*\/?(\d+)$/) ?? [];
  if (letter === 'a') {
    // An area's id is twice its way's id, or twice its relation's id plus one.
    return `${digits % 2 === 0 ? 'way' : 'relation'}/${Math.floor(digits / 2)}`;
  }
  return letter && `${OBJECT_TYPES[letter]}/${digits}`;
}

/** Returns the parts of a GeoJSON feature that the importer uses, or null if it has no position. */
export function parseFeature(feature) {
  if (!feature?.geometry?.coordinates?.length) {
    return null;
  }
  const tags = feature.properties ?? {};
  return {
    objectId: parseObjectId(feature.id ?? tags['@id']),
    tags,
    name: readName(tags.name),
    geometry: feature.geometry,
    point: getCenter(feature.geometry),
  };
}

/** Returns 'quarter' or 'town' for a named settlement, and undefined for any other feature. */
export function getSettlementKind({ name, tags }) {
  return name ? PLACE_KINDS.get(tags.place) : undefined;
}

function readTranslatedNames(tags) {
  return { nameEn: readName(tags['name:en']), nameRu: readName(tags['name:ru']) };
}

/** @returns {import('../services/listingImportService.js').ImportRecord | null} */
export function convertToListingRecord(
  { objectId, tags, name, point },
  { city, district },
  summary,
) {
  const type = name && classifyOsmTags(tags);
  if (!type) {
    return null;
  }
  const readValue = (text, parseValue, label) =>
    readOptionalValue(text, parseValue, { summary, label });
  const otherNames = [
    tags['name:tr'],
    tags.alt_name,
    tags.short_name,
    tags.old_name,
    tags.int_name,
  ];
  const address =
    tags['addr:street'] && compact([tags['addr:street'], tags['addr:housenumber']]).join(' No: ');

  return {
    sourceKey: `osm:${objectId ?? hash('sha1', `${name}:${point.lat}:${point.lng}`)}`,
    fields: {
      ...type,
      ...point,
      ...readTranslatedNames(tags),
      name,
      city,
      district,
      alternativeNames: uniq(compact(otherNames.join(';').split(';').map(readName))).slice(
        0,
        MAX_ALTERNATIVE_NAME_COUNT,
      ),
      address: readValue(address, parseStreetAddress, 'addresses'),
      phone: readValue(tags.phone ?? tags['contact:phone'], parseFirstPhoneNumber, 'phone numbers'),
      website: readValue(tags.website ?? tags['contact:website'], parseFirstWebsite, 'websites'),
      hours: readValue(tags.opening_hours, parseOsmHours, 'opening hours'),
      attribution: OSM_ATTRIBUTION,
    },
  };
}

/** Returns the geocoder's entry for a settlement or street, or null. */
export function convertToPlace(feature, { city, district, quarter }) {
  const { name, tags, geometry, point } = feature;
  const kind = getSettlementKind(feature);
  if (kind) {
    return { kind, name, ...readTranslatedNames(tags), city, district, ...point };
  }
  const isStreet = name && tags.highway && geometry.type !== 'Point';
  return isStreet
    ? { kind: 'street', name, ...readTranslatedNames(tags), city, district, quarter, ...point }
    : null;
}

/** Returns a house number with its street, or null. */
export function convertToHouse({ tags, point }, area) {
  const name = readName(tags['addr:street']);
  const number = cleanText(tags['addr:housenumber']);
  if (!name || !number || number.length > MAX_HOUSE_NUMBER_LENGTH) {
    return null;
  }
  return { number, ...point, street: { kind: 'street', name, ...area, ...point } };
}
