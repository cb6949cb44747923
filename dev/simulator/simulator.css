* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f4f6f9;
  color: #111827;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}
main {
  display: flex;
  gap: 24px;
  align-items: flex-start;
  max-width: 1400px;
  margin: 0 auto;
  padding: 16px 24px;
}
iframe {
  position: sticky;
  top: 16px;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: 844px;
  border: 6px solid #111827;
  border-radius: 20px;
  background: #fff;
}
h1 {
  grid-column: 1 / -1;
  margin: 0;
  color: #0a3d62;
  font-size: 20px;
}
h2 {
  margin: 0;
  color: #0a3d62;
  font-size: 15px;
}
p,
pre,
ul {
  margin: 0;
  padding: 0;
}
pre {
  margin-top: 6px;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
code {
  padding: 1px 4px;
  border-radius: 4px;
  background: #e3edf5;
  font-size: 13px;
  user-select: all;
}
li {
  list-style: none;
}
li + li {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid #e5e7eb;
}
summary {
  cursor: pointer;
}
section {
  display: grid;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid #e5e7eb;
  border-radius: 8px;
  background: #fff;
}
form,
.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  align-items: end;
}
input,
select,
button {
  min-height: 32px;
  padding: 0 8px;
  border: 1px solid #848f9f;
  border-radius: 6px;
  background: #fff;
  color: inherit;
  font: inherit;
}
button {
  border-color: #0a3d62;
  color: #0a3d62;
  font-weight: 500;
  cursor: pointer;
}
button:hover {
  background: #e3edf5;
}
[role='status'],
[role='alert'] {
  grid-column: 1 / -1;
  padding: 6px 8px;
  border-radius: 6px;
}
[role='status'] {
  background: #dcfce7;
  color: #11813b;
}
[role='alert'] {
  background: #fee2e2;
  color: #cc2121;
}
.panels {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  gap: 12px;
  align-items: start;
}
.column {
  display: grid;
  gap: 12px;
}
.field {
  display: grid;
  gap: 2px;
}
.field > * {
  width: 100%;
  min-width: 0;
}
.field label,
.hint {
  color: #646b78;
  font-size: 13px;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 8px;
}
.buttons > * {
  flex: 1;
  white-space: nowrap;
}
.messages {
  max-height: 260px;
  overflow-y: auto;
}
.values {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 12px;
}
