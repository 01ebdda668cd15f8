import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createStore, type AppStore } from '../state/createStore';
import { useServices } from './ServicesContext';

/** Shows its children once the device's stored data has been read. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [opened, setOpened] = useState<PromiseSettledResult<AppStore>>();

  useEffect(() => {
    const opening = Promise.allSettled([createStore(services)]);
    void opening.then(([result]) => setOpened(result));
    return () => void opening.then(([result]) => result.status === 'fulfilled' && result.value.close());
  }, [services]);

  // Going on without the stored data would overwrite it.
  if (opened?.status === 'rejected') throw opened.reason;
  return opened && <Provider store={opened.value}>{children}</Provider>;
}
