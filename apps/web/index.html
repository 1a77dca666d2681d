<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- preview -->
    <title>Placard: NYC Health Grades</title>
    <meta
      name="description"
      content="Health grades and inspection reports for New York City's restaurants."
    />
    <!-- /preview -->
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
  </head>
  <body>
    <main id="root"></main>
    <noscript>Placard needs JavaScript.</noscript>
    <script type="module" src="/src/main.ts"></script>
  </body>
</html>
