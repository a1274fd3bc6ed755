.label {
  display: flex;
  align-items: center;
  gap: 4px;
  margin: 0;
  padding: 6px 12px 6px 6px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  overflow-wrap: anywhere;
}

.code {
  flex: none;
  width: 132px;
  height: 132px;
}
