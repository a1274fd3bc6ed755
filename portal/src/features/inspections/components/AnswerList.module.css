.list {
  margin: 0;
  padding: 0 20px 6px;
  list-style: none;
}

.answer {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 10px 14px;
  padding: 12px 0;
}

.answer + .answer {
  border-top: 1px solid var(--color-divider);
}

.attachment {
  grid-column: 2 / -1;
}
