.card {
  min-width: 0;
  border-radius: 16px;
  background: var(--color-surface);
  box-shadow: var(--card-shadow);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 18px 20px 0;
}

.body {
  padding: 16px 20px 20px;
}

.body[data-flush] {
  padding: 0;
  /* Keeps a row's background inside the round corners. */
  overflow: clip;
  border-radius: inherit;
}

.header + .body[data-flush] {
  padding-top: 8px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
}

@media (width < 75em) {
  .tiles:has(> :nth-child(4)) {
    grid-template-columns: 1fr 1fr;
  }
}

.tile {
  composes: card;
  position: relative;
  display: block;
  padding: 16px 20px;
}

button.tile:hover {
  box-shadow:
    0 0 0 1px var(--color-border),
    var(--card-shadow);
}

.tileIcon {
  position: absolute;
  top: 16px;
  right: 16px;
}

.tileValue {
  font-size: 1.875rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.3;
}

.facts {
  margin: 0;
}

.fact {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
  gap: 12px;
  padding: 10px 0;
  font-size: var(--mantine-font-size-sm);
}

.fact + .fact {
  border-top: 1px solid var(--color-divider);
}

.fact dt {
  color: var(--color-textSecondary);
}

.fact dd {
  margin: 0;
  font-weight: 500;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
  gap: 16px;
}

@media (width < 75em) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
