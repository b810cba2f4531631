body {
  margin: 0;
  background: #dfe3ea;
  color: #14161b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
}
.phone {
  position: relative;
  width: 390px;
  height: clamp(600px, 100vh - 44px, 844px);
  overflow: hidden;
  border: 10px solid #14161b;
  border-radius: 52px;
  background: #14161b;
  box-shadow: 0 24px 60px rgb(20 22 27 / 25%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone::after {
  content: '';
  position: absolute;
  top: 10px;
  left: 50%;
  width: 104px;
  height: 26px;
  border-radius: 13px;
  background: #000;
  translate: -50%;
}
.phone.landscape {
  width: 844px;
  height: 390px;
}
.phone.landscape::after {
  top: 50%;
  left: 10px;
  width: 26px;
  height: 104px;
  translate: 0 -50%;
}
.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
}
.panel {
  display: grid;
  gap: 12px;
  width: 380px;
  box-sizing: border-box;
  max-height: 100vh;
  overflow-y: auto;
  padding: 12px 0;
}
.panel h1 {
  margin: 0;
  font-size: 22px;
  letter-spacing: -0.5px;
}
.panel h2 {
  margin: 0;
  color: #5b6270;
  font-size: 12px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
.panel p {
  margin: 0;
}
.row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.panel button {
  flex: 1;
  padding: 9px 12px;
  border: 0;
  border-radius: 10px;
  background: #eaeffe;
  color: #2350e8;
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.5;
  cursor: progress;
}
.hint {
  color: #5b6270;
  overflow-wrap: anywhere;
}
.code {
  font-size: 20px;
  font-weight: 700;
  letter-spacing: 2px;
  user-select: all;
}
.error {
  color: #c9302c;
  font-weight: 600;
}
