/* The server's public pages. It follows page.css, which has the fonts. The colours are theme.js's. */
:root {
  --primary: #2c3d5b;
  --text: #1e2b4f;
  --muted: #5a6478;
  --page: #f4f6fa;
  --divider: #e5eaf2;
  --white: #fff;
  --glass: rgb(255 255 255 / 14%);
}

body {
  display: flex;
  flex-direction: column;
  height: auto;
  min-height: 100%;
  max-width: 42rem;
  margin: 0 auto;
  overflow: visible;
  background-image: url('/doodles.svg');
  color: var(--text);
  font:
    1rem/1.5 Inter-Regular,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
.brand,
.action > * {
  font-family: Inter-Bold, sans-serif;
  line-height: 1.25;
}

a,
strong,
th {
  color: var(--primary);
  font-family: Inter-SemiBold, sans-serif;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

header {
  justify-content: space-between;
  padding: 24px 16px 24px 24px;
}

header a,
nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  font-size: 0.8125rem;
  text-decoration: none;
}

header a {
  background: var(--glass);
  color: var(--white);
}

header .brand {
  padding: 0 0 0 32px;
  border-radius: 0;
  background: url('/logo.svg') left / 21px no-repeat;
  font-size: 1.5rem;
}

main {
  flex: 1;
  padding: 24px;
  border-radius: 32px 32px 0 0;
  background: var(--white);
}

h1 {
  margin: 4px 0 12px;
  font-size: 1.75rem;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}

p,
li {
  margin: 8px 0;
}

ul,
ol {
  margin: 0;
  padding-left: 20px;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 0.875rem;
}

th,
td {
  padding: 8px 12px 8px 0;
  border-bottom: 1px solid var(--divider);
  text-align: left;
  vertical-align: top;
}

.action {
  position: sticky;
  bottom: 0;
  margin: 0;
  padding: 12px 0;
  background: var(--white);
}

.action > * {
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 16px;
  border: 0;
  font-size: inherit;
  border-radius: 12px;
  text-align: center;
  text-decoration: none;
}

footer {
  padding: 16px 24px 24px;
  background: var(--page);
  color: var(--muted);
}

nav {
  margin-top: 16px;
}

nav a {
  background: var(--white);
}

.action > *,
nav a[aria-current] {
  background: var(--primary);
  color: var(--white);
}
