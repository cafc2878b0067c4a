html {
  color-scheme: light dark;
  font:
    14px system-ui,
    sans-serif;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}

/* Phones draw no focus outline around a text input, and no permanent scroll bars. */
#root :is(input, textarea) {
  outline: none;
}

#root * {
  scrollbar-width: none;
}

.date-input {
  padding: 12px;
  border: 1px solid light-dark(#d6d3d1, #57534e);
  border-radius: 12px;
  font:
    16px system-ui,
    sans-serif;
}

.share-dialog {
  width: 300px;
  border: none;
  border-radius: 16px;
  white-space: pre-wrap;
}

.share-dialog img {
  max-width: 100%;
}

.control-panel {
  display: none;
}

@media (min-width: 800px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: light-dark(#e7e5e4, #292524);
  }

  #root {
    width: 390px;
    height: min(844px, 100% - 40px);
    margin-right: 280px;
    border-radius: 40px;
    box-shadow: 0 0 0 8px #0c0a09;
  }

  .control-panel {
    position: fixed;
    top: 50%;
    left: calc(50% + 100px);
    display: grid;
    gap: 16px;
    width: 240px;
    translate: 0 -50%;
  }

  .control-panel label {
    display: grid;
    gap: 4px;
  }

  .control-panel :is(select, button) {
    padding: 8px;
    font: inherit;
  }

  .control-panel :is(h2, p) {
    margin: 0 0 4px;
    font-size: inherit;
  }
}

/* A browser ignores the weight of a font file when it picks a fallback for Chinese text. */
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: local('Noto Sans CJK TC Bold'), local('PingFangTC-Medium');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: local('Noto Sans CJK TC Bold'), local('PingFangTC-Semibold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
