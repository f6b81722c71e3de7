<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F8F4ED" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12100D" media="(prefers-color-scheme: dark)" />
    <meta name="referrer" content="no-referrer" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f8f4ed, #12100d);
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        -webkit-tap-highlight-color: transparent;
      }
      /* The gesture library would otherwise claim every touch in a list that can be reordered. */
      [data-touch='scroll'] * {
        touch-action: pan-y !important;
      }
      [data-touch][data-touch='drag'],
      [data-touch][data-touch='drag'] * {
        touch-action: none !important;
      }
      :focus-visible {
        outline: 2px solid light-dark(#a04700, #ffb840);
        outline-offset: -2px;
      }
      /* A field draws its own ring. */
      input:focus-visible {
        outline: none;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Voice Music Player needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
