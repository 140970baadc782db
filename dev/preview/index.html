<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Liftlane preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: flex;
      flex-wrap: wrap;
      justify-content: center;
      align-items: start;
      gap: 32px;
      margin: 16px;
      background: #f5f5f5;
      font:
        14px system-ui,
        sans-serif;
    }
    iframe {
      width: 390px;
      height: min(844px, 100vh - 48px);
      border: 8px solid #111;
      border-radius: 32px;
      background: #fff;
    }
    aside {
      width: 340px;
    }
    fieldset {
      display: grid;
      gap: 8px;
      min-width: 0;
      margin-bottom: 12px;
      border: 1px solid #ccc;
      border-radius: 8px;
    }
    label {
      display: flex;
      justify-content: space-between;
      gap: 8px;
    }
    select {
      max-width: 250px;
    }
    pre {
      white-space: pre-wrap;
    }
  </style>
  <iframe title="Phone" src="phone.html"></iframe>
  <aside></aside>
  <script type="module" src="./controls/main.tsx"></script>
</html>
