/** Records what the app shares in `sharedItems`. */
export const createFakeShare = () => {
  const sharedItems = [];
  return {
    sharedItems,
    shareText: async message => sharedItems.push({ message }),
    shareCsv: async file => sharedItems.push(file),
    deleteSharedFiles: async () => sharedItems.splice(0),
  };
};
