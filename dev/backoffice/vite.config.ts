export { default } from '../../backoffice/vite.config.ts';
