import { sumBy } from 'lodash-es';
import { BOOKABLE_CATEGORIES } from '../constants/bookings.js';
import { db } from '../db.js';
import { InvalidParameterError } from '../errors.js';
import { listLeadingCells, listLiveCells } from '../models/listingMapModel.js';
import { listStoredCells, MAX_STORED_LEVEL } from '../models/mapCellModel.js';
import { hasOfferFilters } from '../models/offerFilters.js';
import { listLowestPrices } from '../models/offerModel.js';
import { assertSearchDates } from '../utils/bookingDates.js';
import { coverBounds } from '../utils/quadkeys.js';
import { planSearch } from './searchPlanService.js';

const MAX_MARKER_COUNT = 100;

// From this level on, a viewport is at most about 3 km wide, and a search scans its listings.
const MIN_SCANNED_LEVEL = 16;

// Filters are checked on every listing of a viewport that holds at most this many. The limit is
// lower for the filters on offers, which run subqueries for each listing.
const MAX_SCANNED_COUNT = 2000;
const MAX_SCANNED_STAY_COUNT = 150;

// Any larger viewport shows at most this many matches.
const MAX_LEADING_COUNT = 50;

function countListings(cells) {
  return sumBy(cells, ({ listingCount }) => Number(listingCount));
}

async function groupAllMatches(filters, viewport) {
  return { cells: await listLiveCells(db, filters, viewport), isPartial: false };
}

async function groupLeadingMatches(filters, viewport) {
  const cells = await listLeadingCells(db, filters, viewport, MAX_LEADING_COUNT);
  return { cells, isPartial: countListings(cells) === MAX_LEADING_COUNT };
}

async function groupListings(filters, viewport) {
  const { category, search, ...narrowingFilters } = filters;
  if (search && viewport.level < MIN_SCANNED_LEVEL) {
    return groupLeadingMatches(filters, viewport);
  }
  if (search || viewport.level > MAX_STORED_LEVEL) {
    return groupAllMatches(filters, viewport);
  }
  const storedCells = await listStoredCells(db, { ...viewport, category });
  if (!Object.values(narrowingFilters).some(Boolean)) {
    return { cells: storedCells, isPartial: false };
  }
  const maxScannedCount = hasOfferFilters(filters) ? MAX_SCANNED_STAY_COUNT : MAX_SCANNED_COUNT;
  return countListings(storedCells) <= maxScannedCount
    ? groupAllMatches(filters, viewport)
    : groupLeadingMatches(filters, viewport);
}

/** Adds `matchingPriceKurus` to the cells that hold one listing, whose id is their `idSum`. */
async function addMatchingPrices(cells, filters) {
  const listingIds = cells.filter((cell) => countListings([cell]) === 1).map(({ idSum }) => idSum);
  const prices = await listLowestPrices(db, listingIds, filters);
  return cells.map((cell) => ({ ...cell, ...prices.find(({ id }) => id === cell.idSum) }));
}

/**
 * Groups the matching listings of a viewport into at most MAX_MARKER_COUNT grid cells.
 * @returns {Promise<{ cells: object[], isPartial: boolean }>}
 */
export async function listMapCells({ south, west, north, east, q, ...filters }) {
  if (south > north || west > east) {
    throw new InvalidParameterError(south > north ? 'south' : 'west');
  }
  assertSearchDates(filters);
  const bounds = { south, west, north, east };
  const { cells, isPartial } = await groupListings(
    { ...filters, search: q?.trim() ? planSearch(q) : undefined },
    { bounds, ...coverBounds(bounds, MAX_MARKER_COUNT) },
  );
  const isBookable = BOOKABLE_CATEGORIES.includes(filters.category);
  return { cells: isBookable ? await addMatchingPrices(cells, filters) : cells, isPartial };
}
