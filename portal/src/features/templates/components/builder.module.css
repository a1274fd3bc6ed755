.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 24px;
}

.aside {
  position: sticky;
  top: 16px;
}

.sortableItem {
  margin-bottom: 8px;
}

.question {
  border-radius: 16px;
  background: var(--color-surface);
  box-shadow: var(--card-shadow);
  scroll-margin: 24px 0 96px;
}

.question[data-selected] {
  box-shadow:
    0 0 0 2px var(--color-primary),
    var(--card-shadow);
}

.questionHeader {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 12px 0 6px;
}

.handle {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 44px;
  border-radius: 8px;
  color: var(--color-controlBorder);
}

.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  min-height: 60px;
  padding: 8px 8px 8px 0;
  border-radius: 12px;
}

.number {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 30px;
  height: 30px;
  border-radius: 999px;
  background: var(--color-canvas);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
}

[data-selected] .number {
  background: var(--color-primary);
  color: var(--color-onPrimary);
}

.fields {
  padding: 16px 20px 20px;
  border-top: 1px solid var(--color-divider);
}

.choice {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto auto;
  align-items: start;
  gap: 6px;
  margin: 0 -8px;
}

.saveBar {
  position: sticky;
  bottom: 16px;
  z-index: 5;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 8px 8px 20px;
  border: 1px solid var(--color-border);
  border-radius: 32px;
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-lg);
}

.saveBar[data-idle] {
  position: static;
  box-shadow: none;
}

@media (width < 75em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 250px;
    gap: 16px;
  }

  .aside {
    zoom: 0.78;
  }

  .outcomeIcons {
    display: none;
  }
}
