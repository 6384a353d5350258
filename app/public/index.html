<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#2C3D5B" />
    <title>Local Plans</title>
    <!--head-->
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="preload" href="/fonts/Inter-Regular.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/Inter-Bold.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>
      <p>Local Plans necesita JavaScript.</p>
      <p lang="en">Local Plans needs JavaScript.</p>
    </noscript>
    <div id="root"></div>
    <!--body-->
  </body>
</html>
