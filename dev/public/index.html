<!doctype html>
<!-- Expo appends the phone's entry point to this page, so the preview lives on another. -->
<html lang="en">
  <head>
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <title>Peakward preview</title>
  </head>
  <body></body>
</html>
