<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Internal Audit</title>
    <script src="/register-offline-shell.js" defer></script>
  </head>
  <body>
    <noscript>Internal Audit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
