.card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border-color: var(--color-border);
}

.card[data-checked] {
  border-color: var(--color-primary);
  background: var(--color-primaryTint);
}

.card:disabled {
  cursor: not-allowed;
  opacity: 0.7;
}
