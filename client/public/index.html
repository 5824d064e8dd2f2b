<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* What only a browser needs. Colours and sizes are in src/config/theme.css. */
      html:root {
        --font-body: Manrope_400Regular, system-ui, sans-serif;
        --font-strong: Manrope_600SemiBold, system-ui, sans-serif;
        --font-display: Unbounded_600SemiBold, system-ui, sans-serif;
        /* The display face grows to 140% at most, as on a phone. */
        --text-2xl: min(1.5rem, 34px);
        --text-3xl: min(1.875rem, 42px);
      }
      html.dark {
        color-scheme: dark;
      }
      html.light {
        color-scheme: light;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--color-ground);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--color-leaf);
        outline-offset: 2px;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: var(--color-alert);
      }
      h1:focus-visible {
        outline: none;
      }
      textarea:focus-visible,
      input:focus-visible {
        outline-offset: -2px;
      }
      textarea {
        field-sizing: content;
        resize: none;
        scroll-margin: 32px;
      }
      [type='range'] {
        appearance: none;
        height: 44px;
        margin: 0 8px;
        background: linear-gradient(to right, var(--color-leaf) var(--filled), var(--color-edge) 0)
          center / 100% 4px no-repeat;
      }
      [type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 28px;
        height: 28px;
        border-radius: 50%;
        background: var(--thumb);
      }
      [type='range']::-moz-range-thumb {
        width: 28px;
        height: 28px;
        border: 0;
        border-radius: 50%;
        background: var(--thumb);
      }
      @media (prefers-reduced-motion: no-preference) {
        .rise-in {
          animation: rise-in 240ms ease-out;
        }
      }
      @keyframes rise-in {
        from {
          opacity: 0;
          transform: translateY(10px);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Morning Journal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
