export const createFakeImageSharing = () => {
  const sharedImages = [];
  let shareError = null;

  return {
    shareView: async (viewRef, fileName) => {
      if (shareError) {
        throw shareError;
      }
      if (!viewRef.current) {
        throw new Error(`viewRef of "${fileName}" is not attached to a view.`);
      }
      sharedImages.push({ fileName });
    },

    sharedImages,
    /** shareView rejects with `error` until this is called with null. */
    setShareError: error => {
      shareError = error;
    },
  };
};
