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
      /* As on a phone, a tap places no text caret. */
      body {
        user-select: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* Under display: none, FlashList measures 0 px rows and mounts all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* A phone detaches inactive tabs; a browser would paint them behind the active one. */
      [style*='z-index: -1'] > [aria-hidden='true'] {
        content-visibility: hidden;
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
