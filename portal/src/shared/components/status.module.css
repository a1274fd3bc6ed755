.pill {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  min-height: 26px;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--tone-background);
  color: var(--tone-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.2;
  vertical-align: middle;
  white-space: nowrap;
}

.pill[data-wrap] {
  padding-block: 5px;
  border-radius: 13px;
  overflow-wrap: anywhere;
  white-space: normal;
}

.iconTile {
  display: grid;
  flex-shrink: 0;
  place-items: center;
  border-radius: 30%;
  background: var(--tone-background);
  color: var(--tone-text);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--tone-background);
  color: var(--tone-text);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}
