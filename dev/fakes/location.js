const UNION_SQUARE = { lat: 40.7359, lng: -73.9911 };

/** With `position: null`, every request fails as a timeout does. */
export const createFakeLocation = ({ position = UNION_SQUARE } = {}) => ({
  getCurrentPosition: async () => {
    if (!position) {
      throw new Error('Location request timed out');
    }
    return position;
  },
});
