import { canMemberCancel, findDateErrors, findPickupTimeError } from '../../src/utils/bookingRules';

// It is 01:00 on 11 July in Turkey.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-07-10T22:00:00Z') }));

describe('findDateErrors', () => {
  it.each([
    ['2027-07-11', '2027-08-10', {}],
    ['2027-07-10', '2027-07-13', { from: 'That date has already passed in Turkey.' }],
    ['2027-07-12', '2027-07-12', { to: 'Check-out must be after check-in.' }],
    ['2027-07-11', '2027-08-11', { to: 'A stay can last up to 30 nights.' }],
  ])('for %s to %s returns %j', (from, to, expectedErrors) => {
    expect(findDateErrors({ kind: 'hotel', from, to })).toEqual(expectedErrors);
  });
});

describe('canMemberCancel', () => {
  it.each([
    ['confirmed', '2027-07-11', true],
    ['confirmed', '2027-07-10', false],
    ['declined', '2027-07-20', false],
  ])('for a %s booking from %s returns %s', (status, from, expected) => {
    expect(canMemberCancel({ status, from })).toBe(expected);
  });
});

describe('findPickupTimeError', () => {
  it('accepts a time exactly 7 days ahead', () => {
    expect(findPickupTimeError(new Date('2027-07-17T22:00:00Z'))).toBeUndefined();
  });

  it.each(['2027-07-10T21:59:00Z', '2027-07-17T22:01:00Z'])('refuses %s', (instant) => {
    expect(findPickupTimeError(new Date(instant))).toBe('Choose a time within the next 7 days.');
  });
});
