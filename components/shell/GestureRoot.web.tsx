// No screen uses a gesture in a browser, where the library and its animations would be a quarter of the download.
export { Fragment as GestureRoot } from 'react';
