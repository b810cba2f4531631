<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Peakward preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <div id="root">
      <p class="hint">Bundling the preview. The first time takes about half a minute.</p>
    </div>
    <script defer src="/dev/panel/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
