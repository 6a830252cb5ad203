import { useNow } from '../../hooks/useNow';
import { useObserved } from '../../hooks/useObserved';
import { useServices } from '../../hooks/useServices';
import { stillValid } from '../../services/promotions/promotions';

export const useValidPromotions = () =>
  stillValid(useObserved(useServices().promotions.copy), useNow(60_000));
