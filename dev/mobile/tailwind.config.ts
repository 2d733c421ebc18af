export { default } from '@berthbook/mobile/tailwind.config';
