/* What a browser draws by itself, in the theme's colors. Phones ignore this file. */
:root {
  color-scheme: dark;
  background: #0b1512;
  scrollbar-color: #2c4d42 transparent;
  text-rendering: geometricPrecision;
}

:where(:focus-visible) {
  outline: 2px solid #e9f5f0;
  outline-offset: -2px;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: #e9f5f0;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
