body {
  background: var(--color-canvas);
  overflow-wrap: break-word;
}

h1 {
  letter-spacing: -0.02em;
}

:where(a, button, [tabindex]):focus-visible {
  outline: 2px solid var(--focus-color, var(--color-primary));
  outline-offset: 2px;
}

/* An element with data-tone gives its status colours to everything inside it. */
[data-tone='ok'] {
  --tone-text: var(--ok-text);
  --tone-background: var(--ok-background);
}

[data-tone='corrective'] {
  --tone-text: var(--corrective-text);
  --tone-background: var(--corrective-background);
}

[data-tone='critical'] {
  --tone-text: var(--critical-text);
  --tone-background: var(--critical-background);
}

[data-tone='info'] {
  --tone-text: var(--info-text);
  --tone-background: var(--info-background);
}

[data-tone='neutral'] {
  --tone-text: var(--neutral-text);
  --tone-background: var(--neutral-background);
}

@page {
  margin: 14mm 8mm;

  @bottom-center {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 9pt sans-serif;
  }
}

@media print {
  body {
    --card-shadow: none;
    background: none;
  }

  [data-print='hidden'] {
    display: none !important;
  }
}
