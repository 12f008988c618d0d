export { IssueList as default } from '@/components/issues/IssueList';
