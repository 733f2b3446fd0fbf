html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
}

#root {
  display: flex;
  overflow: hidden;
}
