import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

let wasMounted = false;

/**
 * Android mounts the root again, in the same runtime, when it recreates the activity, as after a change of font size.
 * expo-speech shuts its engine down with the old activity and never restarts it, so this reloads the native modules.
 */
export function ReloadOnRemount({ children }: { children: ReactNode }) {
  const [isReloading, setIsReloading] = useState(wasMounted && Platform.OS === 'android');
  useEffect(() => {
    wasMounted = true;
    if (isReloading) reloadAppAsync('The activity was recreated').catch(() => setIsReloading(false));
  }, [isReloading]);
  return isReloading ? null : children;
}
