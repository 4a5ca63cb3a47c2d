/* SVG and canvas text use the system font, as on a phone. */
body {
  font-family: system-ui, sans-serif;
}

/* Text inputs behave as on a phone: they grow with their text and have no focus ring. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}
