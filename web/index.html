<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Dive Logging</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        display: flex;
        justify-content: center;
        overflow: hidden;
      }
      #app {
        display: flex;
        flex: 1;
        min-width: 0;
        max-width: 600px;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <div id="panel"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
