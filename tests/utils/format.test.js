import { formatPhone } from '../../src/utils/format';

describe('formatPhone', () => {
  it.each([
    ['+908500001122', '+90 850 000 11 22'],
    ['+904440000', '444 0 000'],
    ['+4915100000000', '+4915100000000'],
  ])('formats %s as "%s"', (phone, expectedText) => {
    expect(formatPhone(phone)).toBe(expectedText);
  });
});
