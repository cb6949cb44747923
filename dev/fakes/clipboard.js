export const createFakeClipboard = () => {
  let copiedText = '';

  return {
    copyText: text => {
      copiedText = text;
    },

    getText: () => copiedText,
  };
};
