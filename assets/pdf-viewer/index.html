<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <!-- Local files only: a document can neither load from nor send to the network. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' file: blob: data:; script-src 'self' file: blob: 'wasm-unsafe-eval'; style-src 'self' file: 'unsafe-inline'; object-src 'none'; form-action 'none'"
    />
    <title>PDF</title>
    <link rel="stylesheet" href="viewer.css" />
  </head>
  <body>
    <div id="container"><div class="pdfViewer"></div></div>
    <script src="viewer.js"></script>
  </body>
</html>
