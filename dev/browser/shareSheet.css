.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px 24px;
  border: 0;
  border-radius: 16px 16px 0 0;
  color-scheme: light dark;
  background: light-dark(#f2f2f7, #1c1c1e);
  font:
    16px system-ui,
    sans-serif;
}
.share-sheet::backdrop {
  background: #0007;
}
.share-sheet h2 {
  margin: 0 0 16px;
  font-size: 15px;
  text-align: center;
  overflow-wrap: anywhere;
}
.share-sheet .page {
  width: 278px;
  height: 393px;
  max-height: 55vh;
  margin: auto;
  overflow: hidden;
  box-shadow: 0 1px 6px #0004;
}
/* An A4 page at 96 dpi. */
.share-sheet iframe {
  box-sizing: border-box;
  width: 794px;
  height: 1123px;
  padding: 40pt;
  border: 0;
  color-scheme: light;
  background: #fff;
  transform: scale(0.35);
  transform-origin: 0 0;
}
.share-sheet form {
  display: flex;
  gap: 12px;
  margin-top: 20px;
}
.share-sheet button {
  flex: 1;
  height: 48px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#fff, #3a3a3c);
  font: inherit;
}
