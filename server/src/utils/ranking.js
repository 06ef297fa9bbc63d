// Each listing starts with PRIOR_COUNT ratings of PRIOR_RATING, so a few ratings weigh little.
const PRIOR_RATING = 3;
const PRIOR_COUNT = 5;
const POINTS_PER_STAR = 100;

/** Exceeds any difference in rating, so an exact name leads the other search results. */
export const EXACT_NAME_POINTS = 450;

/** Exceeds an exact name plus any rating: "topkapi" finds the palace before a café of that name. */
export const LANDMARK_PROMINENCE = 1000;

/** Returns the key of the recommended order. Lower keys come first. */
export function computeSortKey({ ratingSum, ratingCount, prominence }) {
  const weightedRating = (ratingSum + PRIOR_RATING * PRIOR_COUNT) / (ratingCount + PRIOR_COUNT);
  return -(Math.round(weightedRating * POINTS_PER_STAR) + prominence);
}
