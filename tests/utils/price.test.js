import { parsePrice } from '../../src/utils/price';

describe('parsePrice', () => {
  it.each([
    ['1.250,50', 1250.5],
    ['1,250.50', 1250.5],
    ['18.000', 18000],
    ['18,000', 18000],
    ['₺18 000', 18000],
    ['1.250.000', 1250000],
    ['45.90', 45.9],
    ['45,9', 45.9],
    ['0', 0],
  ])('reads %s as %d', (text, expectedPrice) => {
    expect(parsePrice(text)).toBe(expectedPrice);
  });

  it.each(['1.2.3', '1.250.50', '0.500', '-5', '1e3', 'free', ''])('refuses "%s"', (text) => {
    expect(parsePrice(text)).toBeNull();
  });
});
