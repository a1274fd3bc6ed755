/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}
