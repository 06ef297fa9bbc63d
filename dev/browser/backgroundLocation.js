const POLL_INTERVAL_MS = 2000;

let pollTimer = null;

/** Reads the browser's position while the page is open. */
export const backgroundLocation = {
  async start({ onPosition }) {
    pollTimer = setInterval(() => {
      navigator.geolocation.getCurrentPosition(({ coords }) =>
        onPosition({ lat: coords.latitude, lng: coords.longitude }),
      );
    }, POLL_INTERVAL_MS);
  },

  stop: async () => clearInterval(pollTimer),
};
