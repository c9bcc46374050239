.panel {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10000;
  box-sizing: border-box;
  width: 320px;
  padding: 8px 18px 24px;
  overflow-y: auto;
  background: #fffdf9;
  color: #1c1b18;
  font: 13px/1.4 '-apple-system';
  box-shadow: 0 0 0 1px #0002;
}

.panel summary {
  padding: 12px 0 8px;
  font-size: 14px;
  font-weight: 650;
  cursor: pointer;
}

.panel label,
.panel form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 6px;
}

.panel :is(button, a, select, input) {
  box-sizing: border-box;
  padding: 6px 10px;
  border: 1px solid #0002;
  border-radius: 8px;
  background: #f5f1e9;
  color: inherit;
  font: inherit;
  text-align: left;
  text-decoration: none;
}

.panel select {
  width: 130px;
}

.panel input {
  flex: 1;
}

.panel details > :is(button, a) {
  display: block;
  width: 100%;
  margin-bottom: 6px;
  font-weight: 600;
  cursor: pointer;
}

.panel small {
  display: block;
  color: #55514a;
  font-weight: 400;
}

.panel pre {
  margin: 0 0 8px;
  font: 11px/1.4 Menlo;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.panel-toggle {
  position: fixed;
  top: 38%;
  right: 0;
  z-index: 10001;
  padding: 8px 1px;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #55514a;
  color: white;
  font: 600 10px '-apple-system';
  writing-mode: vertical-rl;
  cursor: pointer;
}
