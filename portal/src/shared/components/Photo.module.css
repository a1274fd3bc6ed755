.thumbnail {
  width: 132px;
  height: 100px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--color-canvas);
  cursor: zoom-in;
}

.thumbnail img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.viewer {
  height: 68vh;
  overflow: auto;
  border-radius: 12px;
  background: var(--color-canvas);
}

.viewer img {
  display: block;
  margin: auto;
}

.viewer:not([data-zoomed]) img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
