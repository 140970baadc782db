<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Liftlane</title>
  <link rel="stylesheet" href="./phone/phone.css" />
  <main></main>
  <script type="module" src="./phone/main.tsx"></script>
</html>
