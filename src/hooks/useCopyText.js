import { useEffect, useState } from 'react';

import { useAdapters } from './useAdapters';
import { useAnnouncement } from './useAnnouncement';

const CONFIRMATION_DURATION_MS = 3000;

/** `isCopied` is true for a few seconds after `copyText`, which announces `confirmation`. */
export const useCopyText = confirmation => {
  const { clipboard } = useAdapters();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied && confirmation);

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(
        () => setIsCopied(false),
        CONFIRMATION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  const copyText = text => {
    clipboard.copyText(text);
    setIsCopied(true);
  };

  return { copyText, isCopied };
};
