import { useBanner } from '../../hooks/banners/useBanners';
import { BannerCard } from './BannerCard';

export function BannerSlot({ slotIndex = 0 }) {
  const banner = useBanner(slotIndex);
  return banner ? <BannerCard banner={banner} /> : null;
}
