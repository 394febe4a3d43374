@font-face {
  font-family: 'Inter-Regular';
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

input:focus {
  outline: none;
}

.app {
  display: flex;
  height: 100%;
  overflow: clip;
}

.system-bars {
  position: fixed;
  inset: 0;
  pointer-events: none;
  text-size-adjust: 100%;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 50px;
  padding: 0 26px 0 40px;
  font: 16px Inter-SemiBold;
}

.status-bar time {
  flex: 1;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

body:not(:has(.app))::before {
  content: 'Waiting for the dev server…';
  display: grid;
  place-items: center;
  height: 100%;
  color: #59626c;
  font:
    15px system-ui,
    sans-serif;
}

/*
 * Chromium's software compositor mirrors the part of a WebGL canvas that it skips under an opaque layer,
 * which leaves the top of the map blank above a sheet's banner. A blur filter turns that skipping off.
 */
.maplibregl-canvas {
  filter: blur(0.01px);
}
