<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="İhtiyacınızı anlatın, doğrulanmış sağlık ve bakım uzmanlarından fiyatı belli teklifler alın."
    />
    <title>Yanımda</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f0f5ff;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid var(--focus, #1763d1) !important;
        outline-offset: 2px;
      }
      [data-focus='inside']:focus-visible {
        outline-offset: -3px;
      }
      [data-focus='own']:focus-visible,
      [role='dialog']:focus-visible {
        outline: none !important;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #070e1c;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Yanımda için JavaScript gerekir. Yanımda needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
