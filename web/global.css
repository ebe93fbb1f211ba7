@import '@fontsource-variable/inter';
@import '@fontsource-variable/noto-sans-devanagari';

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  /* The splash screen's colour, shown while the script loads. */
  background: #004d46;
  -webkit-font-smoothing: antialiased;
  text-wrap-style: pretty;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #7a8e8a80 transparent;
}

/* Two tones, drawn inside the element, so that the ring shows on any background and in any card. */
:focus-visible {
  outline: 2px solid #10201e;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #ffffff !important;
}

/* A text field shows the focus on its own border, and a dialog's container needs no ring. */
:is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
  box-shadow: none !important;
}
