<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Barline</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Each Manrope file has its own weight. `font-weight` is only for the CJK fallback. */
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      :lang(ko) {
        word-break: keep-all;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
