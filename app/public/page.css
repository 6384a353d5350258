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

/* A shared link's plan, until the app has loaded. It matches SharedPlan.jsx, so nothing jumps. */
#link {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  max-width: 520px;
  margin: auto;
  background: #2c3d5b url('/doodles.svg');
  box-shadow: 0 0 0 50vw #1e2b4f;
  color: #1e2b4f;
  font:
    15px/21px Inter-Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

#link header {
  padding: calc(env(safe-area-inset-top) + 31px) 0 31px;
  color: #fff;
  font:
    24px/30px Inter-Bold,
    sans-serif;
  text-align: center;
}

#link header span {
  display: inline-block;
  padding-left: 36px;
  background: url('/logo.svg') 3.5px / 21px no-repeat;
}

#link main {
  flex: 1;
  padding: 28px 24px 8px;
  overflow-y: auto;
  border-radius: 32px 32px 0 0;
  background: #fff;
}

#link main > * {
  margin: 0 0 8px;
}

#link .community {
  color: #5a6478;
  font:
    13px/18px Inter-SemiBold,
    sans-serif;
}

#link .title {
  font:
    28px/34px Inter-Bold,
    sans-serif;
}

#link .fact {
  display: flex;
}

#link .fact::before {
  flex: 0 0 28px;
  font: 20px/22px Ionicons;
}

#link .time-outline::before {
  content: '\eedf';
}

#link .location-outline::before {
  content: '\ecc6';
}

#link .cash-outline::before {
  content: '\eb07';
}

#link .people-outline::before {
  content: '\eda4';
}

#link .close-circle-outline::before {
  content: '\eb4d';
}

#link .description {
  padding-top: 8px;
  color: #5a6478;
  white-space: pre-wrap;
}

#link footer {
  padding: 8px 24px calc(env(safe-area-inset-bottom) + 16px);
  background: #fff;
  text-align: center;
}

#join {
  display: block;
  padding: 15px;
  border-radius: 12px;
  background: #2c3d5b;
  color: #fff;
  font:
    16px/22px Inter-Bold,
    sans-serif;
  text-align: center;
  text-decoration: none;
}

#join:target .action,
#join:not(:target) .loading {
  display: none;
}

#link .needs-scripts {
  color: inherit;
}

@media (scripting: none) {
  #join {
    display: none;
  }
}
