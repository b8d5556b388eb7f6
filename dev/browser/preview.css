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
    background: #161616;
  }

  body {
    width: 390px;
    height: min(844px, calc(100% - 32px));
    margin-left: calc(50% - 360px);
    transform: translateY(16px);
    outline: 1px solid #555;
  }

  #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 32px);
    display: block;
    width: 310px;
    padding-right: 8px;
    overflow-y: auto;
    overflow-wrap: anywhere;
    color: #eee;
    color-scheme: dark;
    font:
      14px/1.4 system-ui,
      sans-serif;
  }
}

#panel {
  section,
  dl {
    display: grid;
    gap: 4px;
  }

  section + section {
    margin-top: 20px;
  }

  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
    font: inherit;
  }

  h1 {
    font-size: 20px;
  }

  h2 {
    color: #5f9ea0;
    text-transform: uppercase;
  }

  p {
    color: #999;
  }

  label,
  dl > div {
    display: grid;
    grid-template-columns: 1fr 160px;
    align-items: center;
    gap: 8px;
  }

  dt::first-letter {
    text-transform: uppercase;
  }

  dd {
    font-family: monospace;
    user-select: all;
  }

  select,
  input,
  button {
    min-width: 0;
    padding: 3px 6px;
    border: 1px solid #666;
    border-radius: 4px;
    background: #222;
    color: inherit;
    font: inherit;
  }

  button,
  summary {
    cursor: pointer;
  }
}
