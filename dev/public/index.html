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
      #root [role="img"] > div > div,
      #root [role="img"] > div > div > div:has(> svg) {
        will-change: transform;
      }
      /* A sheet's header follows its content in the DOM. A phone orders them by position instead. */
      div:has(> div > div > [data-testid="sheet-header"]) {
        reading-flow: flex-visual;
      }
      /* A phone draws its own focus ring. This one is inset, so that scroll views do not clip it. */
      [tabindex]:focus-visible:not(input) {
        outline: 3px solid light-dark(#2464a8, #7db4f0);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px light-dark(#ffffff, #191413);
      }
      [role="heading"][tabindex]:focus-visible:not(input) {
        outline-offset: 2px;
        box-shadow: none;
        border-radius: 4px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
