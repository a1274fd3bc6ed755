.layout {
  display: flex;
  min-height: 100dvh;
}

.content {
  flex: 1;
  min-width: 0;
  max-width: 1560px;
  margin: 0 auto;
  padding: 24px 28px 32px;
  outline: none;
}

.sidebarColumn {
  position: sticky;
  top: 0;
  flex: none;
  width: 236px;
  height: 100dvh;
}

.sidebar,
.topBar {
  --focus-color: var(--color-onPrimary);
  --mantine-primary-color-filled: var(--color-onPrimary);
  display: flex;
  color: var(--color-onPrimary);
}

.sidebar {
  flex-direction: column;
  height: 100%;
  padding: 20px 14px 14px;
  overflow-y: auto;
  background: linear-gradient(170deg, var(--brand-stops) 130%);
}

.topBar {
  display: none;
  align-items: center;
  padding: 8px 12px;
  border-radius: 0 0 24px 24px;
  background: linear-gradient(110deg, var(--brand-stops));
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 6px;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}

.links {
  flex: 1;
  padding: 22px 0;
}

.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 40px;
  margin-bottom: 2px;
  padding: 0 8px 0 12px;
  border-radius: 12px;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

.link:hover {
  background: var(--color-headerButton);
}

.link[aria-current] {
  background: var(--color-surface);
  color: var(--color-primary);
  font-weight: 600;
}

.groupLabel {
  margin: 20px 12px 6px;
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 4px 10px 10px;
  border-radius: 16px;
  background: var(--color-headerTrack);
}

.skipLink {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 100;
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--color-surface);
  color: var(--color-primary);
  font-weight: 600;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

.brandScreen {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 16px;
  background: linear-gradient(to bottom right, var(--brand-stops));
}

.productName {
  margin: 12px 0 0;
  color: var(--color-onPrimary);
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.tagline {
  margin: 4px 0 32px;
  color: var(--color-onPrimary);
  font-weight: 500;
}

.brandCard {
  width: 100%;
  max-width: 26rem;
  padding: 24px;
  border-radius: 28px;
  background: var(--color-surface);
}

/* Covers open dialogs too. */
.sessionCover {
  position: fixed;
  inset: 0;
  z-index: 500;
}

@media (max-width: 62em) {
  .layout {
    flex-direction: column;
  }

  .sidebarColumn {
    display: none;
  }

  .topBar {
    display: flex;
  }

  .content {
    width: 100%;
    padding: 20px 20px 32px;
  }
}
