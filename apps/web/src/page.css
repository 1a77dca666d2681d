html {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/*
 * React Navigation hides a covered screen with display: none. FlashList would then measure its
 * rows as 0 high, mount all of them and lose the scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;

  @supports not (content-visibility: hidden) {
    visibility: hidden;
  }
}

/* An inactive tab is only placed behind the active one, where it would still receive focus. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* An outline outside the element would be clipped by scroll containers. */
:focus-visible {
  outline: 2px solid #0a84ff;
  outline-offset: -2px;
}
