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
        flex-direction: column-reverse;
        overflow: hidden;
      }
      #app {
        display: flex;
        flex: 1;
        min-width: 0;
        min-height: 0;
      }
      @media (min-width: 900px) {
        body {
          flex-direction: row;
          justify-content: center;
        }
        #app {
          max-width: 480px;
        }
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
