@import './fonts.css';

html, body, #root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: light-dark(#f7f5f0, #1b1815);
  color-scheme: light dark;
  user-select: none;
}

#root {
  display: flex;
}

#root * {
  scrollbar-width: none;
}

input:focus, textarea:focus {
  outline: none;
}

[data-text-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* Insets of a small phone, of a current phone, and of a phone in landscape. */
.has-system-bars {
  --inset-top: 20px;
  --inset-side: 0px;
  --inset-bottom: 0px;

  @media (height >= 700px) {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  @media (height < 500px) and (width >= 700px) {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }

  /* A page cannot set env(safe-area-inset-*), so this sets the padding of the element that measures them. */
  > [style*='safe-area-inset-top'] {
    padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
  }

  &::before, &::after {
    color: light-dark(#22201c, #efe9df);
    pointer-events: none;
    position: fixed;
    z-index: 1;
  }

  &::before {
    content: '9:41';
    font: 14px / var(--inset-top) CommitMono-SemiBold;
    height: var(--inset-top);
    left: 28px;
    overflow: hidden;
    top: 0;
  }

  &::after {
    background: currentcolor;
    border-radius: 3px;
    bottom: 8px;
    content: '';
    height: min(5px, var(--inset-bottom));
    left: calc(50% - 67px);
    width: 134px;
  }
}
