import { toPng } from 'html-to-image';

/** The imageSharing adapter, with a download in place of the share sheet. */
export const imageDownload = {
  shareView: async (viewRef, fileName) => {
    const link = document.createElement('a');
    link.href = await toPng(viewRef.current, { pixelRatio: 2 });
    link.download = `${fileName}.png`;
    link.click();
  },
};
