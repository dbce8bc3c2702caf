/* The preview is a sandboxed frame, which the console's style sheet does not reach. */
html {
  color-scheme: dark;
  color: #f4f7f8;
  font:
    15px/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body {
  margin: 0;
}
h1,
h2,
h3 {
  font-size: 16px;
}
a {
  color: #d6a832;
}
