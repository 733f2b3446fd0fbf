html {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* Text follows Yoga's defaults, so that a row that overflows on a phone also overflows here. */
:where(#root [dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A field draws its own focus and error border. */
#root input {
  outline: none;
}
