import { createContext, useContext, useEffect, useRef } from 'react';

import { useAnnouncement } from './useAnnouncement';

/** `(view) => void`, which scrolls the enclosing ScrollArea until `view` is visible. */
export const RevealContext = createContext(null);

/**
 * Announces a new error message and scrolls to it.
 *
 * @returns The ref for the view that shows the message.
 */
export const useRevealedMessage = message => {
  const viewRef = useRef(null);
  const revealView = useContext(RevealContext);
  useAnnouncement(message);

  useEffect(() => {
    if (message) {
      revealView?.(viewRef.current);
    }
  }, [message, revealView]);

  return viewRef;
};
