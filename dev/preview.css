@import '../global.css';

@source './{browser,preview}';

/* A native multiline input grows with its text and has no resize handle. */
textarea {
  field-sizing: content;
  resize: none;
}

/* A covered native screen keeps its size. Without one, FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}
