<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="/icon-192.png" />
    <!-- preview -->
    <title>Placard (development)</title>
    <!-- /preview -->
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
