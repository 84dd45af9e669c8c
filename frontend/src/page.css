html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #000;
  color-scheme: dark;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
}
