@import '@fontsource/lexend/400.css';
@import '@fontsource/lexend/500.css';
@import '@fontsource/lexend/700.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  * {
    @apply border-hairline;
  }

  body {
    @apply break-words bg-page text-sm text-foreground antialiased;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-link;
  }

  .lucide {
    @apply shrink-0;
  }

  .navy-block {
    @apply bg-navy text-foreground;
  }
}
