@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#phone {
  height: 100%;
  margin: 0;
}

#phone {
  display: flex;
}

#panel {
  display: none;
}

/* In a wide window the body is the phone. Its transform keeps fixed-position modals inside it. */
@media (min-width: 760px) {
  html {
    background: #555;
  }

  body {
    width: 390px;
    height: min(844px, calc(100% - 32px));
    margin-left: calc(50% - 360px);
    transform: translateY(16px);
    outline: 1px solid #888;
  }

  #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 24px);
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 310px;
    overflow-y: auto;
    overflow-wrap: anywhere;
    color: white;
    font: 14px sans-serif;
  }

  #panel label {
    display: flex;
    justify-content: space-between;
    gap: 8px;
  }
}
