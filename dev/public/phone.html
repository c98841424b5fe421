<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Waldtakt preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #ccd3dc;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #1f2937;
        border-radius: 28px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Waldtakt" allow="camera; geolocation; clipboard-write"></iframe>
  </body>
</html>
