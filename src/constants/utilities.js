import { accents } from '../theme';

export const UTILITIES = {
  water: { icon: 'water', color: accents.sky },
  gas: { icon: 'flame', color: accents.coral },
  electricity: { icon: 'flash', color: accents.amber },
  internet: { icon: 'wifi', color: accents.violet },
};
