<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#dcdce2, #0c0c0e);
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: 0 auto;
        overflow: clip;
      }
      #root textarea {
        field-sizing: content;
      }
      #root input[enterkeyhint],
      #root textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
