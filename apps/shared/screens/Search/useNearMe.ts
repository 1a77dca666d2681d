import { coarsen, isInCityBounds, type Position } from '@placard/domain';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../contexts';

export type NearMeStatus = 'off' | 'locating' | 'on' | 'denied' | 'unavailable' | 'outsideCity';

/** The position is requested on each activation and is held in memory only. */
export function useNearMe() {
  const { device } = useServices();

  const { data, isPending, mutate, reset } = useMutation({
    async mutationFn(): Promise<{ status: NearMeStatus; position?: Position }> {
      const result = await device.getPosition();
      if (typeof result === 'string') return { status: result };
      if (!isInCityBounds(result)) return { status: 'outsideCity' };
      return { status: 'on', position: coarsen(result) };
    },
  });

  const status = isPending ? 'locating' : (data?.status ?? 'off');
  const isOn = status === 'on' || status === 'locating';
  const toggleNearMe = useCallback(() => (isOn ? reset() : mutate()), [isOn, reset, mutate]);
  return { status, isOn, position: data?.position, toggleNearMe };
}
