<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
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
      #loading {
        margin: auto;
        font: 1rem system-ui;
      }
    </style>
    <script id="app-config" type="application/json"></script>
  </head>
  <body>
    <noscript>Hill Weather needs JavaScript.</noscript>
    <div id="root"><p id="loading">Loading Hill Weather…</p></div>
  </body>
</html>
