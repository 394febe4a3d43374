body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 24px;
  background: #e4e5e8;
  color: #15191e;
  font:
    14px/20px system-ui,
    sans-serif;
}

iframe {
  position: sticky;
  top: 24px;
  flex: none;
  width: 390px;
  height: clamp(640px, 100vh - 48px, 844px);
  border: 0;
  border-radius: 44px;
  box-shadow: 0 0 0 9px #15191e;
}

iframe[inert] {
  filter: brightness(0.25);
}

.controls {
  display: grid;
  gap: 12px;
  width: 380px;
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 22px;
  line-height: 28px;
}

h2 {
  margin-bottom: 4px;
  color: #59626c;
  font-size: 13px;
}

section,
nav,
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: #fff;
}

.notice {
  background: #fff0d6;
  color: #8a4a00;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 34px;
}

input {
  width: 18px;
  height: 18px;
}

select,
button {
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: #eeede9;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

select {
  width: 160px;
}

.buttons {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}

.buttons button {
  flex: 1;
  padding: 8px;
  background: #e6effb;
  color: #0b5fcc;
  font-weight: 600;
}

.notifications {
  display: flex;
  flex-direction: column-reverse;
  gap: 6px;
  list-style: none;
}

.notifications button {
  display: grid;
  width: 100%;
  padding: 8px 12px;
  text-align: left;
}

summary {
  padding: 4px 0;
  font-weight: 600;
  text-transform: capitalize;
  cursor: pointer;
}

a {
  display: inline-block;
  margin: 0 4px 4px 0;
  padding: 3px 10px;
  border-radius: 13px;
  background: #eeede9;
  color: inherit;
  text-decoration: none;
}

a[aria-current='true'] {
  background: #15191e;
  color: #fff;
}
