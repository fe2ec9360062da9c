export { CollectionNameForm } from './CollectionNameForm';
export { DeleteMemesDialog } from './DeleteMemesDialog';
export { SelectionHeader } from './SelectionHeader';
export { TagSheet } from './TagSheet';
export { useAddToNewCollection } from './useAddToNewCollection';
export { useSelection, type Selection } from './useSelection';
