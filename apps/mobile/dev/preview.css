/* Text inputs behave as on a phone: they grow with their text and have no focus ring. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}
