export { ReviewQueue as default } from '@/components/review/ReviewQueue';
