.tableFrame {
  max-height: 460px;
  overflow: auto;
  border-radius: 0 0 16px 16px;
}

.tableFrame[data-full-height] {
  max-height: none;
}

.table {
  font-variant-numeric: tabular-nums;
}

.table :is(th, td) {
  padding: 11px 12px;
}

.table :is(th, td):first-child {
  padding-left: 20px;
}

.table :is(th, td):last-child {
  padding-right: 20px;
}

.table th {
  color: var(--color-textSecondary);
  font-weight: 500;
  white-space: nowrap;
}

.slotLink {
  border-radius: 999px;
  text-decoration: none;
}

.slotLink:hover {
  box-shadow: 0 0 0 1px var(--color-controlBorder);
}

.diagram {
  display: block;
  width: 100%;
  max-width: 420px;
  margin: 0 auto;
}

.diagram a:hover rect {
  stroke-width: 3;
}

.dropzone {
  padding: 56px 24px;
  border: 2px dashed var(--color-border);
  border-radius: 16px;
  background: var(--color-canvas);
  cursor: pointer;
  text-align: center;
}

.dropzone:is(:hover, [data-accept]) {
  border-color: var(--color-primary);
  background: var(--color-primaryTint);
}
