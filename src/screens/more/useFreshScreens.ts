import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

/** Returns the way to close the other tabs' screens and drop what they read. */
export function useFreshScreens() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return () => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey[0] !== 'services',
    });
    navigation.reset({
      routes: [{ name: 'Tabs', state: { routes: [{ name: 'MoreTab' }] } }],
    });
  };
}
