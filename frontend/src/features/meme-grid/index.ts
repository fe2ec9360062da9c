export { MasonryGrid } from './MasonryGrid';
export { MemeTile } from './MemeTile';
export { Thumbnail } from './Thumbnail';
