/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone keeps a covered screen's layout. Without one, FlashList measures every row as 0 high. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no ring around a focused input. The app marks focus on the field's border. */
input,
textarea {
  outline: none;
}
