html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #f6f7fb;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A list under a pushed screen would measure nothing, and draw every row, with display: none. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

/* Hidden, and not merely covered, so that the keyboard cannot reach a screen that is behind. */
[aria-hidden='true']:has([data-screen]) {
  visibility: hidden;
}

/* Inputs show their focus in their own border. */
:focus-visible:not(input, textarea) {
  outline: 2px solid #1f55e0;
  outline-offset: -2px;
}

input[role='searchbox'] {
  outline: none;
  text-overflow: ellipsis;
}
