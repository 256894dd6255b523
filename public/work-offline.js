// The service worker downloads the whole app, so it waits until the first screen has had its turn.
const HEAD_START_MS = 3000;

addEventListener('load', () => {
  setTimeout(() => navigator.serviceWorker?.register('/service-worker.js'), HEAD_START_MS);
});
