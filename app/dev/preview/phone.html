<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Belgian Public Transport</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <script type="importmap">
      { "imports": { "react-native": "/reactNative.js", "/@id/react-native": "/reactNative.js" } }
    </script>
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
