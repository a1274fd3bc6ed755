.grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}

/* The shorter card of a row is stretched. Its body takes the height, to centre a CardMessage in. */
.grid section {
  display: flex;
  flex-direction: column;
}

.grid section > :last-child {
  flex: 1;
}

@media (width < 75em) {
  .grid {
    grid-template-columns: minmax(0, 1fr);
  }
}

.bars {
  display: grid;
  grid-template-columns: fit-content(45%) minmax(48px, 1fr) auto;
  margin: 0;
  padding: 0 8px 12px;
  column-gap: 16px;
  list-style: none;
}

.bars li,
.bar {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
}

.bar {
  align-items: center;
  min-height: 50px;
  padding: 6px 12px;
  border-radius: 10px;
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;
}

a.bar:hover {
  background: var(--color-canvas);
}

.track {
  display: flex;
  gap: 2px;
  height: 12px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--color-divider);
  print-color-adjust: exact;
}

.value {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.swatch {
  display: inline-block;
  flex: none;
  width: 12px;
  height: 12px;
  border-radius: 4px;
  print-color-adjust: exact;
}
