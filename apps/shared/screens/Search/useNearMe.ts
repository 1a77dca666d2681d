import { coarsen, getDistanceMeters, isInCityBounds, type Position } from '@placard/domain';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../contexts';
import type { PositionResult } from '../../types';

type NearMeStatus = 'off' | 'locating' | 'on' | 'denied' | 'unavailable' | 'outsideCity';

interface NearMeState {
  status: NearMeStatus;
  position?: Position;
}

/** A smaller change is GPS noise, and must not reload the list or reset its scroll position. */
const MIN_MOVE_METERS = 20;

function getNextState(state: NearMeState, result: PositionResult): NearMeState {
  if (typeof result === 'string') return { status: result };
  if (!isInCityBounds(result)) return { status: 'outsideCity' };
  const { position } = state;
  const isUnmoved = position && getDistanceMeters(position, result) < MIN_MOVE_METERS;
  return isUnmoved ? state : { status: 'on', position: coarsen(result) };
}

/**
 * The position is held in memory only. It is requested on activation, by `updatePosition`, and
 * when the app returns to the foreground.
 */
export function useNearMe() {
  const { device } = useServices();
  const [{ status, position }, setState] = useState<NearMeState>({ status: 'off' });
  const latestRequestIdRef = useRef(0);

  const requestPosition = useCallback(async () => {
    const requestId = ++latestRequestIdRef.current;
    const result = await device.getPosition().catch(() => 'unavailable' as const);
    if (requestId === latestRequestIdRef.current) setState(state => getNextState(state, result));
  }, [device]);

  const turnOn = useCallback(() => {
    setState(state => (state.status === 'on' ? state : { status: 'locating' }));
    void requestPosition();
  }, [requestPosition]);

  const turnOff = useCallback(() => {
    // Discards the result of a pending request.
    latestRequestIdRef.current++;
    setState({ status: 'off' });
  }, []);

  const updatePosition = useCallback(() => {
    if (status === 'on') void requestPosition();
  }, [status, requestPosition]);

  useEffect(
    () =>
      focusManager.subscribe(isFocused => {
        if (isFocused) updatePosition();
      }),
    [updatePosition],
  );

  return useMemo(() => {
    const isOn = status === 'on' || status === 'locating';
    return { status, isOn, position, turnOn, turnOff, updatePosition };
  }, [status, position, turnOn, turnOff, updatePosition]);
}

export type NearMe = ReturnType<typeof useNearMe>;
