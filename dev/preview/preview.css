@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
}

body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#dde2e9, #04090d);
  }

  /* The transform makes body the containing block of modals, which are position: fixed. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 44px;
    box-shadow: 0 0 0 8px #1c2833;
    transform: translateZ(0);
  }
}
