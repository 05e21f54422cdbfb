import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** False until the system reports a connection. */
export function useIsOnline(): boolean {
  const { system } = useServices();
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => system.subscribeToNetwork(setIsOnline), [system]);
  return isOnline;
}
