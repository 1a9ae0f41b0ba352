/** `requestResult` is the user's answer to the location prompt. */
export const createFakePermissions = ({
  location = 'denied',
  requestResult = 'granted',
} = {}) => {
  let status = location;
  return {
    getLocationStatus: async () => status,
    requestLocation: async () => {
      status = status === 'denied' ? requestResult : status;
      return status;
    },
    // Simulates a user who allows location in the system settings.
    openSettings: async () => {
      status = 'granted';
    },
  };
};
