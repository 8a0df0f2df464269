<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Roomrose</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#faf6ef, #191413);
      }
      #root {
        display: flex;
      }
      /* A phone keeps a canvas layer as a bitmap while a gesture moves it. This does the same. */
      #root [role="img"] > div > div {
        will-change: transform;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
