@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  font-weight: 700;
  src: url('../assets/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}

html {
  color-scheme: light dark;
}

body {
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100dvh;
}

/* On a phone an unsized Svg fills its parent. A browser clips it to 300×150. */
svg:not([width]) {
  width: 100%;
  height: 100%;
}

.share-dialog {
  box-sizing: border-box;
  width: 400px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
.share-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.share-dialog h1 {
  margin: 0;
  font-size: 17px;
}
.share-dialog p {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.share-dialog button {
  width: 100%;
  min-height: 44px;
  font: inherit;
}
