/* A family for each weight, as on phones. The range keeps browsers from thickening one further. */
@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/Inter-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/Inter-Medium.woff2') format('woff2');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/Inter-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/Inter-Bold.woff2') format('woff2');
}

@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('/fonts/Ionicons.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #2c3d5b;
}

#root {
  display: flex;
}

/* A field of several lines grows with its text, as on phones. */
textarea {
  field-sizing: content;
}

noscript {
  color: #fff;
  font-family: Inter-Regular, sans-serif;
  text-align: center;
}
