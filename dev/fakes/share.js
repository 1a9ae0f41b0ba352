/** Records what the app shares, and passes each item to `onShare`. */
export const createFakeShare = ({ onShare } = {}) => {
  const sharedItems = [];
  const recordItem = async item => {
    sharedItems.push(item);
    await onShare?.(item);
  };
  return {
    sharedItems,
    shareText: message => recordItem({ message }),
    shareCsv: recordItem,
  };
};

/** An `onShare` for the preview: saves the text or the CSV as a browser download. */
export const downloadSharedItem = ({ message, baseName, bytes }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([message ?? bytes]));
  link.download = message ? 'shared-message.txt' : `${baseName}.csv`;
  link.click();
};
