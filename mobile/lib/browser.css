:focus-visible:not(input, textarea) {
  outline: 2px solid rgb(var(--color-link));
  outline-offset: -2px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    /* Not zero: a modal finishes opening on `animationend`. */
    animation-duration: 1ms !important;
    transition-duration: 1ms !important;
  }
}
