.button:not([data-size]) {
  --button-height: 44px;
  --button-padding-x: 20px;
  --button-fz: 0.875rem;
}

.button[data-size='xs'] {
  --button-height: 36px !important;
}

.input {
  --input-height: 44px;
  --input-bd-focus: var(--color-primary);
}

.input::placeholder {
  color: var(--color-placeholder);
}

.input:disabled {
  opacity: 1;
}

.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.checkbox:not(:checked, [data-indeterminate], :disabled) {
  border-color: var(--color-controlBorder);
}

.radio:not([data-checked]) {
  border-color: var(--color-controlBorder);
}

.label {
  margin-bottom: 4px;
  font-weight: 600;
}

.note {
  margin-top: 6px;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;
}

.dropdown {
  min-width: 200px;
  max-width: 360px;
  max-height: 70vh;
  padding: 6px;
  overflow-y: auto;
  border-radius: 16px;
}

.popover {
  border-color: var(--color-border);
}

.skeleton::after {
  background: var(--color-divider);
}

.stepSeparator:not([data-active]) {
  background: var(--color-border);
}

.menuItem {
  min-height: 40px;
  border-radius: 10px;
  font-weight: 500;
}

.modalHeader {
  padding-bottom: 8px;
}

.modalTitle {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.tab {
  min-height: 44px;
  color: var(--color-textSecondary);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.tab[data-active] {
  color: var(--color-primary);
}

.tab[data-variant='pills'] {
  min-height: 36px;
  padding: 8px 14px;
  font-size: var(--mantine-font-size-sm);
}

.tab[data-variant='pills'][data-active] {
  background: var(--color-primaryTint);
}
