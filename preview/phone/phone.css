@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A field's focus shows on its rounded box, not on the square input inside. */
div > :is(input:not([type='checkbox']), textarea):focus-visible {
  outline: none;
}

div:focus-within:has(
    > :is(input:not([type='checkbox']), textarea):focus-visible
  ) {
  outline: 2px solid light-dark(#1a73e8, #4a9eff);
  outline-offset: -1px;
}

.web-page {
  flex: 1;
  width: 100%;
  border: 0;
}

.scene {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
  /* Inherited from the tab, this would restyle all of it at every switch. */
  pointer-events: auto;
}

/* As on a phone, a covered screen or tab is not drawn and takes no focus. */
.scene[aria-hidden='true'],
[aria-hidden='true'] .scene {
  content-visibility: hidden;
}
