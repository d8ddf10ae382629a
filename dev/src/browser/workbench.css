:root {
  color-scheme: dark;
  accent-color: #4c9db0;
}
body {
  margin: 0;
  background: #15232d;
  color: #dbe5ea;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
body > header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  height: 44px;
}
h1 {
  margin: 0;
  font-size: 15px;
}
main {
  display: flex;
  justify-content: safe center;
  gap: 16px;
  height: clamp(660px, 100vh - 56px, 864px);
  padding: 0 16px;
}
iframe {
  flex: none;
  width: 390px;
  border: 10px solid #03070a;
  border-radius: 28px;
}
aside {
  flex: none;
  width: 290px;
  overflow-y: auto;
}
fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0 0 10px;
  border: 1px solid #34495a;
  border-radius: 8px;
}
legend {
  padding: 0 4px;
  font-weight: 600;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
input:not([type='checkbox']),
select {
  box-sizing: border-box;
  width: 150px;
}
button {
  padding: 4px 10px;
  cursor: pointer;
}
p {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
