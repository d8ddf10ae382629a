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
      <p>The real app and server, on a simulated phone and boat.</p>
      <select id="screen-size" aria-label="Screen size">
        <option value="phone">Phone</option>
        <option value="small-phone">Small phone</option>
        <option value="tablet">Tablet, sideways</option>
      </select>
      <button id="second-phone">Open a second phone</button>
    </header>
    <main></main>
    <script type="module" src="./workbenchEntry.ts"></script>
  </body>
</html>
