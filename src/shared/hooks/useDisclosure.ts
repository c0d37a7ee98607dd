import {useMemo, useState} from 'react';

/** Whether a sheet or a menu is showing. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const controls = useMemo(
    () => ({open: () => setIsOpen(true), close: () => setIsOpen(false)}),
    [],
  );
  return {isOpen, ...controls};
}
