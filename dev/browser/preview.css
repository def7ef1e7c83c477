.workbench {
  display: flex;
  flex: 1;
  gap: 24px;
  min-height: 0;
  padding: 24px;
  background: light-dark(#e6e2d8, #0b0d0e);
  color-scheme: light dark;
}
.workbench iframe {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 8px 32px #0003;
}
.workbench .home-screen {
  border-radius: 28px;
}
.home-screen {
  flex: 1;
  overflow: auto;
  padding: 24px;
  color-scheme: light dark;
  color: light-dark(#14191c, #edeff0);
  font:
    14px Inter_400Regular,
    sans-serif;
  background: linear-gradient(
    135deg,
    light-dark(#ffe9a0, #4a4020),
    light-dark(#cfe8d8, #1f3a36),
    light-dark(#9fd3e3, #123b4a)
  );
}
.home-screen header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 8px 20px;
  margin-bottom: 24px;
}
.home-screen h1 {
  margin: 0 auto 0 0;
  font:
    21px Inter_700Bold,
    sans-serif;
}
.home-screen header a {
  color: inherit;
  text-decoration: underline;
}
.placed-widgets {
  display: flex;
  flex-wrap: wrap;
  gap: 22px;
}
.placed-widget {
  position: relative;
}
.remove-widget {
  position: absolute;
  top: -8px;
  left: -8px;
  width: 24px;
  height: 24px;
  border: 0;
  border-radius: 12px;
  background: #5f696f;
  color: #fff;
  opacity: 0;
}
.placed-widget:hover .remove-widget,
.remove-widget:focus {
  opacity: 1;
}
.fake-viewfinder {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #2e3438;
  color: #edeff0;
  font:
    13px Inter_400Regular,
    sans-serif;
  cursor: pointer;
}
