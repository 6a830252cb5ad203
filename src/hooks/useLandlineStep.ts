import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useObserved } from './useObserved';
import { useServices } from './useServices';

/**
 * Runs the activation while the screen is in front. Each return looks afresh,
 * since the customer left to sign in or to mend something.
 */
export function useLandlineStep() {
  const { landline } = useServices();
  useFocusEffect(
    useCallback(() => {
      void landline.resume();
      return () => {
        void landline.pause();
      };
    }, [landline]),
  );
  return useObserved(landline.view);
}
