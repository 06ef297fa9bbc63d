import { BOOKING_LIMITS } from './bookingLimits';
import { COMMUNITY_LIMITS } from './communityLimits';
import { GUIDE_LIMITS } from './guideLimits';

/**
 * The limits that forms check, by schema and property of the OpenAPI document.
 * tests/constants/apiContract.test.js compares them with that document.
 */
export const LIMITS = {
  AccountChanges: { displayName: { minLength: 1, maxLength: 50 } },
  ReasonInput: { reason: { minLength: 3, maxLength: 500 } },
  ReportInput: { details: { maxLength: 500 } },
  TipInput: { text: { minLength: 10, maxLength: 500 } },
  ...BOOKING_LIMITS,
  ...COMMUNITY_LIMITS,
  ...GUIDE_LIMITS,
};

export const MAX_SEARCH_LENGTH = 200;
