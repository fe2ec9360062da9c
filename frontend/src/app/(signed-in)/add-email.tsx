export { AddEmailScreen as default } from '@/features/sign-in';
