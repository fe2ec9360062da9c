@import '../../theme.css';

@font-face {
  font-family: 'Be Vietnam Pro';
  src: url('@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf');
}

@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 600;
  src: url('@expo-google-fonts/be-vietnam-pro/600SemiBold/BeVietnamPro_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

:root {
  color-scheme: light dark;
}

[hidden],
p:empty,
ul:empty {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

body {
  width: 340px;
  padding: 8px 16px 16px;
  background: var(--page);
  color: var(--content);
  font:
    14px/1.45 'Be Vietnam Pro',
    sans-serif;
}

header,
#site-access {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 52px;
}

h1 {
  flex: 1;
  font-size: 20px;
}

h2,
label {
  margin-top: 6px;
  color: var(--quiet);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

p {
  color: var(--quiet);
}

strong {
  color: var(--content);
}

#pairing,
#paired {
  display: grid;
  gap: 8px;
}

input,
button {
  min-height: 44px;
  border: 1px solid transparent;
  border-radius: 999px;
  font: inherit;
  font-weight: 600;
}

input {
  width: 100%;
  border-color: var(--line);
  background: var(--card);
  color: var(--content);
  font-size: 18px;
  letter-spacing: 3px;
  text-align: center;
  text-transform: uppercase;
}

input::placeholder {
  color: var(--quiet);
  font-weight: 400;
}

button {
  padding: 0 8px;
  background: var(--fill);
  color: white;
  cursor: pointer;
}

button.text {
  background: none;
  color: var(--link);
}

button:active,
button:disabled {
  opacity: 0.6;
}

.card {
  max-height: 280px;
  padding: 12px 16px;
  overflow-y: auto;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
  list-style: none;
  overflow-wrap: anywhere;
}

li + li {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}

.source,
#site-access p {
  font-size: 12px;
}

[role='alert'],
.failed strong {
  color: var(--danger);
}
