export { AddSheet } from './AddSheet';
export { BatchBanner } from './BatchBanner';
export { DuplicateBanner } from './DuplicateBanner';
export { PendingTile } from './PendingTile';
export { useAddFlow } from './useAddFlow';
