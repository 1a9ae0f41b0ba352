export const charityScreens = [];
