import whichPolygon from 'which-polygon';
import { findNamedDistrict, findNearestArea, getAreaSlug, getCity } from '../utils/areas.js';
import { createNearestFinder } from '../utils/pointIndex.js';
import { getSettlementKind } from './osmFeature.js';

const PROVINCE_LEVEL = '4';
const DISTRICT_LEVEL = '6';
const TAGGED_NEIGHBOR_KILOMETERS = 1.5;
const QUARTER_KILOMETERS = 2;
const MAX_QUARTER_LENGTH = 100;

function findTaggedDistrict({ tags, point }) {
  return (
    findNamedDistrict(String(tags['addr:district']), point) ??
    findNamedDistrict(String(tags['addr:city']), point)
  );
}

function isBoundary({ name, tags, geometry }) {
  return name && tags.boundary === 'administrative' && geometry.type.endsWith('Polygon');
}

async function collectAreaFeatures(features) {
  const boundariesByLevel = new Map([
    [PROVINCE_LEVEL, []],
    [DISTRICT_LEVEL, []],
  ]);
  const settlements = [];
  // One tagged point per cell of about 500 m bounds the memory for a national file.
  const taggedPointsByCell = new Map();

  for await (const feature of features) {
    const { name, tags, geometry, point } = feature;
    const taggedDistrict = findTaggedDistrict(feature);
    if (isBoundary(feature)) {
      boundariesByLevel.get(String(tags.admin_level))?.push({ geometry, properties: { name } });
    }
    if (getSettlementKind(feature) && name.length <= MAX_QUARTER_LENGTH) {
      settlements.push({ name: name.replace(/ Mahallesi$/i, ''), ...point });
    }
    if (taggedDistrict) {
      taggedPointsByCell.set(`${Math.round(point.lat * 200)}:${Math.round(point.lng * 200)}`, {
        ...taggedDistrict,
        ...point,
      });
    }
  }
  return { boundariesByLevel, settlements, taggedPoints: [...taggedPointsByCell.values()] };
}

/**
 * Reads `features` once and returns a function that gives a feature's `{ city, district, quarter }`.
 * In order, it trusts the file's boundaries, the feature's address tags, the tags of its
 * neighbours, and the nearest reference place.
 */
export async function createAreaResolver(features) {
  const { boundariesByLevel, settlements, taggedPoints } = await collectAreaFeatures(features);
  const findProvinceBoundary = whichPolygon({ features: boundariesByLevel.get(PROVINCE_LEVEL) });
  const findDistrictBoundary = whichPolygon({ features: boundariesByLevel.get(DISTRICT_LEVEL) });
  const findTaggedNeighbor = createNearestFinder(taggedPoints);
  const findSettlement = createNearestFinder(settlements);

  function findDistrictByBoundary(point) {
    const name = findDistrictBoundary([point.lng, point.lat])?.name;
    // The central district of Bolu may be named "Merkez", "Bolu Merkez" or "Bolu".
    const isCentral = name && (/merkez/i.test(name) || getCity(getAreaSlug(name)));
    return (
      name &&
      (findNamedDistrict(name, point) ??
        (isCentral ? findNamedDistrict('Merkez', point) : undefined))
    );
  }

  return function resolveArea(feature) {
    const { point } = feature;
    const boundaryCity = getCity(
      getAreaSlug(findProvinceBoundary([point.lng, point.lat])?.name ?? ''),
    )?.city;
    const candidates = [
      findDistrictByBoundary(point),
      findTaggedDistrict(feature),
      findTaggedNeighbor(point, { maxKilometers: TAGGED_NEIGHBOR_KILOMETERS }),
    ];
    const { city, district } =
      candidates.find((area) => area && (!boundaryCity || area.city === boundaryCity)) ??
      findNearestArea(point, boundaryCity);
    return {
      city,
      district,
      quarter: findSettlement(point, { maxKilometers: QUARTER_KILOMETERS })?.name,
    };
  };
}
