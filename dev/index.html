<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gym Check Friend preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./simulator/simulator.css" />
  </head>
  <body>
    <iframe src="./app.html" title="Gym Check Friend"></iframe>
    <aside></aside>
    <script type="module" src="./simulator/main.tsx"></script>
  </body>
</html>
