@import 'tailwindcss' source('.');

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('../../mobile/src/assets/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url('../../mobile/src/assets/fonts/IBMPlexSans-SemiBold.ttf');
}

/* The values of LOOK.md. */
@theme {
  --color-*: initial;
  --color-page: #050505;
  --color-recess: #0a0a0a;
  --color-panel: #14161b;
  --color-control: #191b22;
  --color-line: #2a2d33;
  --color-outline: #606774;
  --color-main: #f4f7f8;
  --color-secondary: #8f9ea3;
  --color-faint: #76868c;
  --color-gold: #d6a832;
  --color-up: #19c37d;
  --color-down: #f05a5a;
  --color-caution: #f3b34a;
  --font-sans: 'IBM Plex Sans', system-ui, sans-serif;
}

@layer base {
  html {
    @apply scheme-dark bg-page text-main;
  }
  body {
    @apply text-sm tabular-nums antialiased;
  }
  b {
    @apply font-semibold;
  }
  * {
    @apply border-line;
  }
  :focus-visible {
    @apply outline-2 outline-offset-1 outline-gold;
  }
}
