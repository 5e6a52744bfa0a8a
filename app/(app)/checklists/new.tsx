export { NewChecklistScreen as default } from '@/components/checklists/new-checklist-screen';
