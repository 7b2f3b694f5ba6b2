import { useNavigation, useNavigationState } from '@react-navigation/native';

/** They live in the queue's route, where a review pushed above it can read them too. */
export function useProductQueueFilters() {
  const navigation = useNavigation();
  const params = useNavigationState(
    state => state.routes.find(route => route.name === 'ProductQueue')?.params,
  );
  const { q = '', status, brandId, brandName } = params ?? {};
  return {
    filters: { q, brandId, status: status === 'approved' ? status : 'pending' },
    brand: brandId && { id: brandId, name: brandName },
    setFilters: changes => navigation.setParams(changes),
  };
}
