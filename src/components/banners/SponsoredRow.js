import { Column } from '../ui';
import { BannerSlot } from './BannerSlot';

const FIRST_BANNER_ROW_INDEX = 2;
const ROWS_PER_BANNER = 12;

/** Wraps the list row at `index`. A banner follows the third row, and every twelfth after it. */
export function SponsoredRow({ index, children }) {
  return (
    <Column gap={12}>
      {children}
      {index % ROWS_PER_BANNER === FIRST_BANNER_ROW_INDEX && (
        <BannerSlot slotIndex={Math.ceil(index / ROWS_PER_BANNER)} />
      )}
    </Column>
  );
}
