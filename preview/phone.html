<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulated phone</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <main id="root" aria-label="The app"></main>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>
