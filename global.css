@import 'tailwindcss' source(none);
@import 'uniwind';

@source './src/{adapters,components,hooks}';
@source not './src/**/*.test.{ts,tsx}';

@theme {
  /* Spacing is fixed and type is in rem, so that only text follows the system's text size. */
  --spacing: 4px;

  --radius-md: 8px;
  --radius-lg: 10px;
  --radius-2xl: 18px;

  --text-lg: 1.0625rem;
  --text-lg--line-height: calc(24 / 17);
  --text-xl--line-height: calc(26 / 20);
  --text-3xl: 1.75rem;
  --text-3xl--line-height: calc(34 / 28);

  /* On a phone each weight is its own family, so the weight utilities select a family. */
  --font-weight-*: initial;
  --font-normal: 'Figtree-Regular';
  --font-medium: 'Figtree-Medium';
  --font-semibold: 'Figtree-SemiBold';
  --font-bold: 'Figtree-Bold';
  --font-extrabold: 'Figtree-ExtraBold';
}

/* The night scene and the scrim are the same in both themes. */
@theme static {
  --color-night: #0e2429;
  --color-night-foreground: #ffffff;
  --color-night-muted: #dfe9e5;
  --color-lamp: #f2b544;
  --color-scrim: #000000a3;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f6f5f0;
      --color-card: #ffffff;
      --color-foreground: #16201c;
      --color-muted-foreground: #535e58;
      --color-border: #dfe0d9;
      --color-input: #7c867f;
      --color-primary: #2c5a4c;
      --color-primary-foreground: #ffffff;
      --color-primary-container: #e2ebe4;
      --color-accent: #b4740a;
      --color-accent-container: #fbedcf;
      --color-accent-foreground: #7f520c;
      --color-destructive: #b42318;
      --color-destructive-container: #fbe6e3;
    }

    @variant dark {
      --color-background: #0f1513;
      --color-card: #18201d;
      --color-foreground: #edf0ec;
      --color-muted-foreground: #aab5ae;
      --color-border: #2a3430;
      --color-input: #717e77;
      --color-primary: #95c7b0;
      --color-primary-foreground: #0c1713;
      --color-primary-container: #21332c;
      --color-accent: #f2b544;
      --color-accent-container: #372c14;
      --color-accent-foreground: #f2c266;
      --color-destructive: #f98b80;
      --color-destructive-container: #3a1d1a;
    }
  }
}
