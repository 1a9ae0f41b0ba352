/** `locationRequestResult` is the user's answer to the location prompt. */
export const createFakePermissions = ({
  location = 'denied',
  notifications = 'granted',
  locationRequestResult = 'granted',
} = {}) => {
  const statuses = { location, notifications };
  const openedSettings = [];
  return {
    getLocationStatus: async () => statuses.location,
    requestLocation: async () => {
      if (statuses.location === 'denied') {
        statuses.location = locationRequestResult;
      }
      return statuses.location;
    },
    getNotificationStatus: async () => statuses.notifications,
    openSettings: async () => {
      openedSettings.push('application');
    },
    openNotificationSettings: async () => {
      openedSettings.push('notifications');
    },
    openedSettings,
    setStatus: (permissionName, status) => {
      statuses[permissionName] = status;
    },
  };
};
