<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cauce simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./simulator/simulator.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./simulator/main.jsx"></script>
  </body>
</html>
