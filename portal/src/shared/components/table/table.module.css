.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 65px;
  padding: 14px 20px;
  border-bottom: 1px solid var(--color-divider);
}

.search {
  flex: 1 1 220px;
  max-width: 340px;
  margin-right: auto;
}

input.searchInput {
  --input-height: 36px;
  border-radius: 999px;
}

.scroller {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);
}

.table[aria-busy='true'] tbody {
  opacity: 0.6;
}

.table :is(th, td) {
  padding: 10px 12px;
  text-align: left;
}

.table :is(th, td):first-child {
  padding-left: 20px;
}

.table :is(th, td):last-child {
  padding-right: 20px;
}

.table th {
  color: var(--color-textSecondary);
  font-weight: 500;
  white-space: nowrap;
}

.table td {
  height: 56px;
  border-top: 1px solid var(--color-divider);
}

.table [data-compact] {
  width: 1%;
  overflow-wrap: normal;
  white-space: nowrap;
}

.table [data-numeric] {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.table tr:where(:has([data-row-link])) {
  cursor: pointer;
}

.table tr:where(:has([data-row-link])):hover {
  background: var(--color-canvas);
}

.table tr[data-selected] {
  background: var(--color-primaryTint);
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  border-radius: 6px;
  font: inherit;
}

.sortButton:hover,
[aria-sort] > .sortButton {
  color: var(--color-text);
}

.cellText {
  min-width: 72px;
  overflow-wrap: anywhere;
}

.cellTitle {
  color: var(--color-text);
  font-weight: 600;
  text-decoration: none;
}

a.cellTitle:hover {
  text-decoration: underline;
}

.footer {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 20px;
  border-top: 1px solid var(--color-divider);
}

@media (width < 75em) {
  .table [data-secondary] {
    display: none;
  }

  .table :is(th, td) {
    padding-inline: 8px;
  }

  .search {
    flex-basis: 160px;
    max-width: none;
  }
}

.selectionBar {
  position: sticky;
  bottom: 20px;
  z-index: 5;
  display: flex;
  align-items: center;
  align-self: center;
  gap: 8px;
  padding: 8px 8px 8px 24px;
  border: 1px solid var(--color-border);
  border-radius: 999px;
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-xl);
}
