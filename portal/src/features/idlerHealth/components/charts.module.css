.strips {
  display: grid;
  grid-template-columns: fit-content(120px) minmax(0, 1fr) auto;
  align-items: center;
  gap: 6px 12px;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}

.strip {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 2px;
}

.section {
  display: grid;
  place-items: center;
  height: 28px;
  border-radius: 4px;
}

.section:hover {
  outline: 2px solid var(--color-text);
}

.marker {
  width: 10px;
  height: 10px;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  background: var(--color-text);
  box-sizing: content-box;
}

.months {
  display: flex;
  margin: 0;
  padding: 2px;
  overflow-x: auto;
  list-style: none;
  print-color-adjust: exact;
}

.months li {
  flex: 1 0 44px;
  max-width: 120px;
}

.month {
  display: grid;
  grid-template-rows: 150px auto;
  gap: 6px;
  height: 100%;
  padding: 4px 0;
  border-radius: 10px;
  color: var(--color-textSecondary);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
}

.month:hover {
  background: var(--color-canvas);
}

.plot {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: end;
  border-bottom: 1px solid var(--color-border);
  color: var(--color-text);
  font-weight: 600;
}

.sampleSize {
  color: var(--color-textSecondary);
  font-weight: 400;
}

.column {
  margin-top: 4px;
  width: 60%;
  max-width: 44px;
  border-radius: 6px 6px 0 0;
  background: var(--color-accent);
}
