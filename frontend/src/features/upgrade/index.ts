export { PurchaseSync } from './PurchaseSync';
export { UpgradeScreen } from './UpgradeScreen';
