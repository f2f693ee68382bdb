@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500;
  src: url('fonts/PlusJakartaSans_500Medium.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('fonts/PlusJakartaSans_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f6f5f2, #0f1114);
  --card: light-dark(#fff, #1a1d22);
  --input: light-dark(#eceae5, #24282f);
  --border: light-dark(#e2dfd8, #2c3038);
  --outline: light-dark(#8a8c93, #6f747e);
  --text: light-dark(#16171a, #f4f2ee);
  --text-secondary: light-dark(#62646b, #a0a4ad);
  --accent: light-dark(#bf3808, #ff7a45);
  --on-accent: light-dark(#fff, #1a0a02);
  --accent-subtle: light-dark(#fdebe2, #38211a);
  --success: light-dark(#0b7343, #4fd48e);
  --success-subtle: light-dark(#e0f4e8, #14301f);
  --warning: light-dark(#8a5200, #f5be55);
  --warning-subtle: light-dark(#fdf0d5, #352a12);
  --error: light-dark(#b3261e, #ff8a80);
  --error-subtle: light-dark(#fbe6e4, #3a1d1b);
  --image-background: #efede8;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  /* Keeps a focused field clear of the editor's sticky buttons. */
  scroll-padding: 40px 0 120px;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 14px/20px 'Plus Jakarta Sans',
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 18px;
  line-height: 24px;
}
a {
  color: inherit;
  text-underline-offset: 3px;
}

.masthead,
main {
  max-width: 1160px;
  margin: 0 auto;
  padding: 20px;
}
.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 32px;
}
.masthead nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.masthead nav a {
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 700;
  text-decoration: none;
}
.masthead nav a:hover {
  background: var(--input);
}
.masthead nav a[aria-current] {
  background: var(--text);
  color: var(--background);
}
.masthead form {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-left: auto;
}

.wordmark {
  font-size: 28px;
  font-weight: 700;
  line-height: 44px;
  letter-spacing: -1px;
  text-decoration: none;
}
.wordmark span {
  color: var(--accent);
}
.wordmark small {
  color: var(--text-secondary);
  font-size: 14px;
  letter-spacing: 0;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main {
  padding-bottom: 64px;
}
main.medium {
  max-width: 760px;
}
main.narrow {
  max-width: 460px;
  padding-top: 10vh;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
}
.page-heading h1 + p {
  margin-top: 4px;
}
.back {
  display: inline-block;
  margin-top: -12px;
  padding: 12px 0;
  color: var(--accent);
  font-weight: 700;
  text-decoration: none;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 390px;
  align-items: start;
  gap: 20px;
}
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
.empty {
  display: grid;
  gap: 6px;
  padding: 64px 24px;
  text-align: center;
}

.banner {
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 700;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 10px;
  background: var(--input);
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
  white-space: nowrap;
}
.accent {
  background: var(--accent-subtle);
  color: var(--accent);
}
.success {
  background: var(--success-subtle);
  color: var(--success);
}
.warning {
  background: var(--warning-subtle);
  color: var(--warning);
}
.error {
  background: var(--error-subtle);
  color: var(--error);
}
.muted {
  color: var(--text-secondary);
}
.hint {
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
}
.nowrap {
  white-space: nowrap;
}

@media (max-width: 960px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .masthead {
    column-gap: 12px;
  }
  .masthead nav {
    order: 1;
    width: 100%;
  }
  .masthead nav a {
    padding-inline: 12px;
  }
  .masthead form span {
    display: none;
  }
}
