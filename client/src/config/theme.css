@import 'tailwindcss';
@import 'uniwind';
@source '../';

@theme static {
  --color-scrim: #000000a6;

  --font-body: 'Manrope_400Regular';
  --font-strong: 'Manrope_600SemiBold';
  --font-display: 'Unbounded_600SemiBold';

  /* Spacing is in points, so only the text grows with the text size. */
  --spacing: 4px;
  --radius-card: 24px;
  --radius-control: 12px;
  --container-column: 560px;
}

@layer theme {
  :root {
    @variant light {
      --color-ground: #edf1ee;
      --color-card: #f7f9f7;
      --color-tint: #e5ebe7;
      --color-text: #1c2b24;
      --color-quiet: #55665d;
      --color-edge: #d2dcd5;
      --color-field-edge: #7a8c82;
      --color-leaf: #2b624c;
      --color-on-leaf: #ffffff;
      --color-ember: #9a5410;
      --color-alert: #b3261e;
      --color-glow: #cfeadb;
    }

    @variant dark {
      --color-ground: #07110d;
      --color-card: #101c17;
      --color-tint: #12241c;
      --color-text: #f2faf5;
      --color-quiet: #a8c4b4;
      --color-edge: #2a3f35;
      --color-field-edge: #5c7d6c;
      --color-leaf: #8eefb4;
      --color-on-leaf: #07110d;
      --color-ember: #f5b971;
      --color-alert: #ff9c92;
      --color-glow: #1f3a2b;
    }
  }
}
