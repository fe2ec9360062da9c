import { useEffect } from 'react';

import { createPurchaseTask } from '@/services/billing/purchaseTask';
import { useLibrary, usePlatform } from '@/services/hooks/contexts';

/** Runs the purchase task while mounted. */
export function PurchaseSync() {
  const library = useLibrary();
  const { billing } = usePlatform();

  useEffect(() => {
    const closeController = new AbortController();
    createPurchaseTask({ ...library, closeSignal: closeController.signal }, billing).requestRun();
    return () => closeController.abort();
  }, [library, billing]);

  return null;
}
