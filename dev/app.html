<!doctype html>
<html lang="es-MX">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cauce</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Feather;
        src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        font-family: Roboto, sans-serif;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring; the app colours the field's own border. */
      input,
      textarea,
      [tabindex]:focus {
        outline: none;
      }
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.js"></script>
  </body>
</html>
