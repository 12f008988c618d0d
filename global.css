@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser the app fills the window and its lists scroll, as on a phone. */
html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
