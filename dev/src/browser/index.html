<!doctype html>
<html lang="en-NZ">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Offline Fishing Chart</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./workbench.css" />
  </head>
  <body>
    <header>
      <h1>Offline Fishing Chart</h1>
      <button id="second-phone">Open a second phone</button>
    </header>
    <main></main>
    <script type="module" src="./workbenchEntry.ts"></script>
  </body>
</html>
