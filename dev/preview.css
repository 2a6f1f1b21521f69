/*
 * On a phone, a covered screen keeps its layout. The router's web build gives it `display: none`,
 * and FlashList then measures every row as zero high and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus outline, and the text field has its own. */
input,
textarea {
  outline: none;
}
