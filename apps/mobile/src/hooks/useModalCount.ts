import { useEffect } from 'react';

let openModals = 0;

/** Called by whatever covers the screens, so that a tag read does not change the screen beneath it. */
export function useModalCount(): void {
  useEffect(() => {
    openModals++;
    return () => void openModals--;
  }, []);
}

export function isModalOpen(): boolean {
  return openModals > 0;
}
