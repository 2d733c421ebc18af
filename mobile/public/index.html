<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="A seafarer's profile, certificates and sea service in one place." />
    <title>Berthbook</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Painted before any script arrives, and hidden by the app's first render. */
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        background: #0a1b3d;
        color: #fff;
        font: 700 24px system-ui;
      }
      #root:not(:empty) + #splash {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <svg width="96" height="96" viewBox="0 0 48 48" aria-hidden="true">
        <path
          d="M12 24a12 12 0 1 0 24 0a12 12 0 1 0-24 0M6 24h36"
          fill="none"
          stroke="#fdc425"
          stroke-width="4"
        />
      </svg>
      Berthbook
      <noscript>needs JavaScript</noscript>
    </div>
  </body>
</html>
