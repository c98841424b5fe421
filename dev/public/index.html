<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Waldtakt</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      body {
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* On Linux, React Native Web's system font list reaches Roboto. Inter is as phone-like. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Inter-Regular'), local('Roboto-Regular');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 500;
        src: local('Inter-Medium'), local('Roboto-Medium');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Inter-SemiBold'), local('Roboto-Bold');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 700;
        src: local('Inter-Bold'), local('Roboto-Bold');
      }
      /* React Navigation sets a font list of its own. */
      [style*='system-ui'] {
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
