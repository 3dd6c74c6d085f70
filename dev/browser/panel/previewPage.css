.preview-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px 48px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  padding: 12px;
  overflow: auto;
  color-scheme: light dark;
  color: light-dark(#17211d, #e6ece9);
  background: light-dark(#e7ebe9, #151a18);
  font:
    14px system-ui,
    sans-serif;

  iframe {
    box-sizing: content-box;
    width: 390px;
    height: clamp(568px, 100vh - 44px, 844px);
    border: 10px solid light-dark(#161a19, #39413e);
    border-radius: 32px;
    background: Canvas;
    box-shadow: 0 16px 48px #0004;
  }
  aside {
    width: 290px;
  }
  h1 {
    margin: 0;
    font-size: 20px;
  }
  p {
    margin: 4px 0 0;
    opacity: 0.75;
  }
  h2 {
    margin: 20px 0 8px;
    font-size: 12px;
    letter-spacing: 0.05em;
    text-transform: uppercase;
    opacity: 0.75;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-top: 6px;
  }
  select,
  button {
    height: 32px;
    padding: 0 8px;
    border: 1px solid light-dark(#c3cbc7, #3d4743);
    border-radius: 8px;
    color: inherit;
    background: light-dark(#fff, #222a27);
    font: inherit;
    cursor: pointer;
  }
  select {
    width: 176px;
  }
  button {
    width: 100%;
    margin-top: 6px;
  }
  .destructive {
    color: light-dark(#b3261e, #ff9d94);
  }

  @media (max-width: 500px) {
    padding: 0;
    iframe {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }
    aside {
      display: none;
    }
  }
}
