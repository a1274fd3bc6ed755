.phone {
  display: flex;
  flex-direction: column;
  height: 620px;
  overflow: hidden;
  border: 8px solid var(--color-inverseSurface);
  border-radius: 44px;
  background: var(--color-canvas);
  box-shadow: var(--mantine-shadow-lg);
}

.header {
  padding: 24px 18px 14px;
  border-radius: 0 0 26px 26px;
  background: linear-gradient(to bottom right, var(--brand-stops));
  color: var(--color-onPrimary);
  text-align: center;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  padding: 14px;
  overflow-y: auto;
}

.choice {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 52px;
  padding: 6px 12px;
  border: 1px solid var(--color-border);
  border-radius: 14px;
  background: var(--color-surface);
  color: var(--tone-text);
}

.choice[aria-pressed='true'] {
  border-color: var(--tone-text);
  background: var(--tone-background);
  box-shadow: 0 0 0 1px var(--tone-text);
}

.field {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  min-height: 46px;
  padding: 0 12px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-surface);
  color: var(--color-placeholder);
  font-size: var(--mantine-font-size-sm);
}

.photoField {
  composes: field;
  justify-content: center;
  border-style: dashed;
  color: var(--color-primary);
  font-weight: 600;
}

.footer {
  display: flex;
  gap: 8px;
  padding: 12px 14px 18px;
  background: var(--color-surface);
}
