/* Stand-ins for the system fonts of a phone. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

@font-face {
  font-family: Menlo;
  font-weight: 100 800;
  src: url('@fontsource-variable/jetbrains-mono/files/jetbrains-mono-latin-wght-normal.woff2');
}

body {
  margin: 0;
  overflow: hidden;
  background: #dad7cf;
}

input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web appends each modal to the body. The transform confines it to the device. */
.device,
body > div:not(#root) {
  position: fixed;
  top: var(--device-top);
  left: var(--device-left);
  display: flex;
  flex-direction: column;
  width: var(--device-width);
  height: var(--device-height);
  overflow: clip;
  border-radius: var(--device-radius);
  transform: translateZ(0);
  outline: none;
}

.device *,
body > div:not(#root) * {
  scrollbar-width: none;
  font-variant-ligatures: none !important;
}

body > div:not(#root) {
  height: calc(var(--device-height) - var(--keyboard-height));
  pointer-events: none;
}

body > div:not(#root) > * {
  pointer-events: auto;
}

.device {
  box-shadow:
    0 0 0 1px #0003,
    0 20px 50px #0002;
}

.device-window {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.status-bar,
.home-indicator {
  position: absolute;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  top: 0;
  left: 0;
  display: flex;
  align-items: center;
  padding-left: 36px;
  font: 600 15px '-apple-system';
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.keyboard {
  height: var(--keyboard-height);
  background:
    repeating-linear-gradient(90deg, #8f949c 0 6px, transparent 6px 10%),
    repeating-linear-gradient(#8f949c 0 10px, #d9dce1 10px 25%);
}
