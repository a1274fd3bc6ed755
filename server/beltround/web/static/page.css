@font-face {
  font-family: Inter;
  src: url('Inter%5Bopsz,wght%5D.ttf') format('truetype');
  font-weight: 100 900;
  font-display: swap;
}

* {
  box-sizing: border-box;
}

html {
  background: #0a5c45;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  margin: 0;
  padding: 16px 16px 32px;
  background: linear-gradient(to bottom right, #0a5c45, #12785a 60%, #5f6b38);
  color: #111827;
  font: 400 1rem/1.35 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 16px 0 32px;
  color: #fff;
  text-align: center;
}

header img {
  border-radius: 22px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
}

header p {
  margin: 4px 0 0;
  font-weight: 500;
}

header .product-name {
  margin-top: 12px;
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

main {
  width: 100%;
  max-width: 26rem;
  padding: 24px;
  border-radius: 28px;
  background: #fff;
}

h1 {
  margin: 0;
  font-size: 1.5rem;
}

main p {
  margin: 4px 0 0;
  color: #4b5563;
}

main strong {
  color: #111827;
}

main .note {
  margin-top: 12px;
  font-size: 0.875rem;
}

main .error {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 14px;
  background: #fde3e1;
  color: #a31818;
  font-weight: 600;
}

label {
  display: block;
  margin: 16px 0 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button,
.button {
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  font: inherit;
}

input {
  border: 1px solid #d1d5db;
  border-radius: 14px;
  color: inherit;
}

input:focus {
  outline: 2px solid #0e6b50;
  outline-offset: -1px;
}

input:read-only {
  border-color: transparent;
  background: #f5f4f1;
}

button,
.button {
  display: grid;
  place-items: center;
  margin-top: 24px;
  border: 0;
  border-radius: 16px;
  background: #0e6b50;
  color: #fff;
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

:is(button, .button):is(:hover, :active) {
  background: #0a5c45;
}

:is(button, a):focus-visible {
  outline: 2px solid #0e6b50;
  outline-offset: 2px;
}

.link {
  display: grid;
  place-items: center;
  min-height: 48px;
  margin: 8px 0 -8px;
  border-radius: 16px;
  color: #0e6b50;
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  text-decoration: underline;
}
