.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
  min-height: 48px;
}

.heading {
  flex: 1 1 220px;
  min-width: 0;
}

.back {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 6px;
  min-height: 28px;
  margin-bottom: -10px;
  border-radius: 6px;
  color: var(--color-primary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
}

.back:hover {
  text-decoration: underline;
}
