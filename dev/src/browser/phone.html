<!doctype html>
<html lang="en-NZ">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Offline Fishing Chart</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
        background: #05090c;
      }
      .notice {
        margin: auto;
        color: #b4c0c7;
        font-family: system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"><p class="notice">Starting the app…</p></div>
    <script type="module" src="./phoneEntry.ts"></script>
  </body>
</html>
