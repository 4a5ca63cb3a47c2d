/* SVG and canvas text use the system font, as on a phone. */
body {
  font-family: system-ui, sans-serif;
}

/* An icon keeps its size in a crowded row, as on a phone. */
svg {
  flex-shrink: 0;
}

/* Text inputs behave as on a phone: they grow with their text and have no focus ring. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}
