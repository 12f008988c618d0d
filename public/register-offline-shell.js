// After the page's own files have loaded, so that filling the offline cache does not slow the first visit.
window.addEventListener('load', () => navigator.serviceWorker.register('/sw.js'));
