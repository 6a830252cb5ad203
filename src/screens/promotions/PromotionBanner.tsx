import { PromotionCard } from './PromotionCard';
import { useValidPromotions } from './useValidPromotions';

export function PromotionBanner() {
  const [first] = useValidPromotions();
  return first ? <PromotionCard banner promotion={first} /> : null;
}
