<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Daybraid</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      /* Under display: none, FlashList measures 0 px rows and mounts all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        opacity: 0;
        pointer-events: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      [style*='background-color: rgb(0, 150, 136)'] {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
