/* Mantine's styles are in a cascade layer, so the console's own rules win whatever their specificity. */
@import '@mantine/core/styles.layer.css';
@import '@mantine/charts/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';
@import '@fontsource-variable/inter/wght.css';

:root {
  --control-height: 38px;
  --page-padding: 24px;
}

@media (width < 48em) {
  :root {
    --control-height: 44px;
    --page-padding: 16px;
  }
}

body {
  overflow-wrap: break-word;
  text-wrap-style: pretty;
}

h1 {
  letter-spacing: -0.025em;
}
