/* It arrives after the first paint, so no box's size or place may depend on it. */
@font-face {
  font-family: Roboto;
  font-display: swap;
  src:
    local('Roboto'),
    url('@fontsource/roboto/files/roboto-latin-400-normal.woff2');
}
