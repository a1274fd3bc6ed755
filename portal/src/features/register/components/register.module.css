.slotLink {
  border-radius: 999px;
  text-decoration: none;
}

.slotLink:hover {
  box-shadow: 0 0 0 1px var(--color-controlBorder);
}

/* So that a five-roll set fits on one line. */
@media (width < 75em) {
  .slotLink > span {
    gap: 2px;
    padding-inline: 5px 7px;
  }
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
