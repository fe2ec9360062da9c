export { MakerScreen as default } from '@/features/maker';
