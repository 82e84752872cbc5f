<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/maplibre-gl.css" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        overflow: hidden;
      }

      /* A phone draws no focus ring around these. */
      input,
      textarea,
      canvas {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
