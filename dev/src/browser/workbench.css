@import './panel/panel.css';

@font-face {
  font-family: Barlow;
  font-weight: 500;
  src: url('/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow;
  font-weight: 600;
  src: url('/fonts/Barlow-SemiBold.ttf');
}
:root {
  --background: #0b2231;
  --surface: #132f41;
  --control: #21465c;
  --outline: #5b7c8f;
  --text: #e6eef2;
  --text-muted: #a9c3d1;
  --accent: #6cc6da;
  color-scheme: dark;
  accent-color: var(--accent);
  scrollbar-color: var(--control) transparent;
}
body {
  --screen-width: 390px;
  --screen-height: clamp(560px, 100vh - 88px, 844px);
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    500 14px/1.35 Barlow,
    sans-serif;
}
body[data-screen-size='small-phone'] {
  --screen-width: 360px;
  --screen-height: 640px;
}
body[data-screen-size='tablet'] {
  --screen-width: 1024px;
}
body > header {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 56px;
  padding: 0 20px;
  white-space: nowrap;
}
body > header p {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}
h1 {
  margin: 0;
  font-size: 20px;
}
main {
  display: flex;
  align-items: flex-start;
  justify-content: safe center;
  gap: 12px;
  padding: 0 12px;
}
iframe {
  flex: none;
  width: var(--screen-width);
  height: var(--screen-height);
  border: 9px solid #03070a;
  border-radius: 30px;
  box-shadow: 0 0 0 1px var(--control);
}
/* As many columns of sections as fit, up to three. */
aside {
  flex: 1;
  min-width: 250px;
  max-width: 880px;
  max-height: max(var(--screen-height), 100vh - 68px);
  overflow-y: auto;
}
aside > div {
  columns: 250px;
  column-gap: 10px;
}
