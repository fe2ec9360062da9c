/* The app's palette. A test compares it with frontend/src/constants/theme.ts. */
:root,
:host {
  --page: #fff7fb;
  --card: #ffffff;
  --content: #2a1220;
  --quiet: #6b4a5c;
  --line: #f3d9e7;
  --accent: #ec4899;
  --link: #be185d;
  --fill: #be185d;
  --danger: #ba1a1a;
}

@media (prefers-color-scheme: dark) {
  :root,
  :host {
    --page: #1a0e1b;
    --card: #241328;
    --content: #fdf2f8;
    --quiet: #c9a9ba;
    --line: #4a2c42;
    --accent: #ff5ca0;
    --link: #ff5ca0;
    --fill: #db2777;
    --danger: #ff9b9b;
  }
}
