import { useEffect, useEffectEvent } from 'react';
import { subscribeToEvent } from '../services/realtime';

export function useRealtimeEvent(eventName, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToEvent(eventName, (payload) => handleEvent(payload)), [eventName]);
}
