@import '@mantine/core/styles/baseline.css';
@import '@mantine/core/styles/UnstyledButton.css';
@import '@mantine/core/styles/Button.css';
@import '@mantine/core/styles/Text.css';
@import '@mantine/core/styles/Title.css';

/*
 * Mantine picks its scheme with an inline script, which these pages forbid.
 * The variables that its components read are set here and follow the system.
 */
:root {
  --accent: #0f5c63;
  --accent-pressed: #0a464c;
  --on-accent: #fff;
  --ground: #fff;
  --wash: #e8f0f0;
  --ink: #14201f;
  --quiet: #526263;
  --danger: #b3261e;

  --mantine-scale: 1;
  --mantine-color-scheme: light dark;
  --mantine-color-body: var(--ground);
  --mantine-color-text: var(--ink);
  --mantine-color-white: var(--on-accent);
  --mantine-primary-color-filled: var(--accent);
  --mantine-primary-color-filled-hover: var(--accent-pressed);
  --mantine-cursor-type: pointer;
  --mantine-font-family: Roboto, system-ui, sans-serif;
  --mantine-font-family-headings: Signika, system-ui, sans-serif;
  --mantine-font-size-md: 1rem;
  --mantine-line-height: 1.5;
  --mantine-line-height-md: 1.5;
  --mantine-h1-font-weight: 600;
  --mantine-h1-line-height: 1.1;
  --mantine-radius-default: 6px;
  --mantine-spacing-xs: 8px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #5cc4c9;
    --accent-pressed: #86d6da;
    --on-accent: #062326;
    --ground: #111516;
    --wash: #1e2628;
    --ink: #edf2f2;
    --quiet: #a0b0b1;
    --danger: #ffb4ab;
  }
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

.quiet {
  color: var(--quiet);
}

.action {
  --button-height: 3rem;
  --button-padding-x: 24px;
  --button-fz: 1.0625rem;
  flex: none;
  font-family: var(--mantine-font-family-headings);
  font-weight: 600;

  &:active {
    background: var(--accent-pressed);
  }
}

.icon {
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
