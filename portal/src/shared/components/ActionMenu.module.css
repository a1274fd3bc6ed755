/* In a page's header, it matches the buttons beside it. */
[data-page-actions] .trigger {
  --ai-size: 44px !important;
  border: 1px solid var(--color-border);
}

[data-page-actions] .trigger:not(:hover) {
  background: var(--color-surface);
}
