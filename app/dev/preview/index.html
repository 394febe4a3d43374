<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Belgian Public Transport preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
  </head>
  <body>
    <!-- The frame gives the app a window of the phone's size. Its script renders the controls here. -->
    <iframe title="Phone" name="phone" src="/phone.html"></iframe>
  </body>
</html>
