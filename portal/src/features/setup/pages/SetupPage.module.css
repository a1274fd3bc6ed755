.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
  padding: 24px 32px;
  border-radius: 24px;
  background: linear-gradient(120deg, var(--brand-stops));
  color: var(--color-onPrimary);
}

.steps {
  margin: 0;
  padding: 8px;
  list-style: none;
}

.step {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border-radius: 12px;
}

.step[aria-current='step'] {
  background: var(--color-canvas);
}
