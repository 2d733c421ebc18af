// Layout and rasterization block their thread, so they run in a worker. A worker thread does not inherit the
// TypeScript loader, so this entry registers it. The imports are lazy so that a CV does not load PDFium.
import { register } from 'tsx/esm/api';

register();

/** @type {typeof import('./cv/render-cv').renderCv} */
export const renderCv = async (content) => (await import('./cv/render-cv')).renderCv(content);

/** @type {typeof import('./pack/write-pack').writePack} */
export const writePack = async (task) => (await import('./pack/write-pack')).writePack(task);
