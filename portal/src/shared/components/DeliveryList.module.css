.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.recipient {
  display: grid;
  grid-template-columns: minmax(110px, 1fr) minmax(0, 3fr);
  gap: 16px;
  padding: 12px 0;
  font-size: var(--mantine-font-size-sm);
}

.recipient + .recipient {
  border-top: 1px solid var(--color-divider);
}

.delivery {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 2px 8px;
  color: var(--color-textSecondary);
}

.cause {
  grid-column: 2 / -1;
  color: var(--critical-text);
  font-size: var(--mantine-font-size-xs);
}
