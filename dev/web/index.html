<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The policy of web/index.html, except that connect-src allows the local emulators. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="
        default-src 'none';
        script-src 'self' 'wasm-unsafe-eval';
        worker-src 'self' blob:;
        connect-src 'self' blob: http: ws:;
        img-src 'self' blob: data:;
        style-src 'self' 'unsafe-inline';
        font-src 'self' data:;
        base-uri 'none';
        form-action 'none';
      "
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Sandook</title>
  </head>
  <body translate="no">
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
