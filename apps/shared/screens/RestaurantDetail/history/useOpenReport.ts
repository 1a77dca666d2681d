import type { Inspection } from '@placard/domain';
import { useStackNavigation } from '../../../hooks';

export function useOpenReport() {
  const navigation = useStackNavigation();
  return ({ id, restaurantId }: Inspection) =>
    navigation.navigate('InspectionReport', { id: restaurantId, inspectionId: id });
}
