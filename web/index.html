<!doctype html>
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <!-- react-native-web inserts its styles at run time, which needs style-src 'unsafe-inline'. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="
        default-src 'none';
        script-src 'self' 'wasm-unsafe-eval';
        worker-src 'self' blob:;
        connect-src 'self' blob: https://identitytoolkit.googleapis.com https://securetoken.googleapis.com https://firestore.googleapis.com https://asia-south1-%FIREBASE_PROJECT_ID%.cloudfunctions.net;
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
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#004D46" />
    <!-- A browser's page translation would send the decrypted records to a third party. -->
    <meta name="google" content="notranslate" />
    <meta name="description" content="A private vault for your family's financial records." />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Sandook</title>
  </head>
  <body>
    <noscript>Sandook needs JavaScript, because it encrypts your records on this device.</noscript>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
